export type Permission = 'camera' | 'microphone' | 'photos' | 'location';

export interface Permissions {
  /** Asks the person if they have not decided yet, and tells whether the app may go ahead. */
  request(permission: Permission): Promise<boolean>;
  /** Never asks. */
  isGranted(permission: Permission): Promise<boolean>;
  openSettings(): Promise<void>;
}
