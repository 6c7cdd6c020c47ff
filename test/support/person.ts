import { randomUUID } from 'node:crypto';
import {
  Refusal,
  type AgentChanges,
  type ClientEventName,
  type CreditPack,
  type EventAnswer,
  type RouteName,
  type ServerEventName,
  type ServerEvents,
  type SignedIn,
  type User,
} from '@meanwhile/contract';
import { standInReceipt } from '@meanwhile/dev/server/standInStore';
import { io, type Socket } from 'socket.io-client';
import { Caller, refused, type Input } from './caller';

type HasId = { id: string };

/** Someone who is signed in on one phone. */
export class TestPerson extends Caller {
  readonly id: string;
  readonly user: User;
  readonly socket: Socket;
  refreshToken: string;
  private readonly received: { name: string; payload: unknown }[] = [];

  constructor(
    url: string,
    { user, accessToken, refreshToken }: SignedIn,
    readonly address?: string,
  ) {
    super(url, accessToken);
    this.id = user.id;
    this.user = user;
    this.refreshToken = refreshToken;
    this.socket = io(url, {
      auth: (give) => give({ token: this.accessToken }),
      transports: ['websocket'],
      autoConnect: false,
      reconnection: false,
      forceNew: true,
      ackTimeout: 30_000,
    });
    this.socket.onAny((name, payload) => this.received.push({ name, payload }));
  }

  connect(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket.once('connect', resolve).once('connect_error', reject).connect();
    });
  }

  /** Like the app, it refreshes an access token that the clock has left behind. */
  override async call<Name extends RouteName>(name: Name, input?: Input) {
    try {
      return await super.call(name, input);
    } catch (error) {
      if ((error as Refusal).code !== 'signed_out' || name === 'refresh') throw error;
      await this.refresh();
      return super.call(name, input);
    }
  }

  async refresh(): Promise<void> {
    Object.assign(this, await super.call('refresh', { body: { refreshToken: this.refreshToken } }));
  }

  /** Answers with the acknowledgement, or rejects as `call` does. */
  async emit<Name extends ClientEventName>(
    name: Name,
    payload: unknown,
  ): Promise<EventAnswer<Name>> {
    const answer = await this.socket.emitWithAck(name, payload);
    if (answer.error) throw refused(new Refusal(answer.error.code).status, answer.error);
    return answer;
  }

  /** Every such event that the server has emitted to this phone so far, oldest first. */
  async events<Name extends ServerEventName>(name: Name): Promise<ServerEvents[Name][]> {
    // A socket keeps order, so whatever was on its way arrives before this empty event is refused.
    if (this.socket.connected) await this.socket.emitWithAck('typing', {});
    return this.received
      .filter((event) => event.name === name)
      .map((event) => event.payload as ServerEvents[Name]);
  }

  /** The conversation with someone. */
  open(peer: HasId) {
    return this.call('openConversation', { body: { userId: peer.id } });
  }

  async send(conversation: HasId, body: string, clientId: string = randomUUID()) {
    const payload = { clientId, conversationId: conversation.id, kind: 'text', body };
    return (await this.emit('message:send', payload)).message;
  }

  /** A conversation as this person sees it now. */
  view({ id }: HasId) {
    return this.call('getConversation', { params: { id } });
  }

  /** The newest page. */
  async messages({ id }: HasId) {
    return (await this.call('listMessages', { params: { id } })).items;
  }

  /** The newest page. */
  async activity() {
    return (await this.call('listActivity')).items;
  }

  /** Buys a pack, by default the smallest, from the stand-in store. */
  buy(packId?: CreditPack['id'], state?: Parameters<typeof standInReceipt>[0]['state']) {
    const receipt = standInReceipt({ userId: this.id, packId, state });
    return this.call('addPurchase', { body: { receipt } });
  }

  setAgent(changes: AgentChanges) {
    return this.call('updateMyAgent', { body: changes });
  }
}
