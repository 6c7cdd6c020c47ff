export { attachUploads, releaseUploads, requireOwnUpload } from './holding';
export { presentMedia, type StoredMedia } from './media';
export { copyHolds, findOwnUploads, holdUploads } from './repository';
export { storeUpload } from './storeUpload';
