import { setImmediate as tick } from 'node:timers/promises';
import { SERVER_TIME_HEADER } from '@ymd/core/contract/server';
import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { World } from './world';

/** `twice` reaches the server now, and once more at some later time. */
export const FATES = ['arrives', 'dropped', 'replyLost', 'twice', 'portal', 'fails', 'busy', 'full'] as const;
export type Fate = (typeof FATES)[number];
const STATUSES: Partial<Record<Fate, number>> = { fails: 500, busy: 429, full: 503 };

export interface Packet {
  phone: number;
  config: InternalAxiosRequestConfig;
  answer: (reply: { status: number; headers: object; data: unknown } | null) => void;
}

/** Holds each request until it is given a fate, so that the seed decides the order of everything. */
export class Network {
  readonly waiting: Packet[] = [];

  constructor(
    private readonly world: World,
    private readonly onArrival: (packet: Packet, status: number) => void,
  ) {}

  adapter(phone: number): AxiosAdapter {
    return (config) =>
      new Promise((resolve, reject) => {
        this.waiting.push({
          phone,
          config,
          answer: (reply) =>
            reply ? resolve({ config, ...reply } as any) : reject(new AxiosError('Network Error')),
        });
      });
  }

  async release(packet: Packet, fate: Fate) {
    this.waiting.splice(this.waiting.indexOf(packet), 1);
    if (fate === 'twice') this.waiting.push({ ...packet, answer: () => undefined });
    this.world.time.now += 5;
    const reply = await this.replyTo(packet, fate);
    this.world.time.now += 5;
    packet.answer(fate === 'replyLost' ? null : reply);
    await tick();
  }

  /** Lets everything through until the phones fall silent. */
  async clear() {
    await tick();
    while (this.waiting[0]) await this.release(this.waiting[0], 'arrives');
  }

  private async replyTo(packet: Packet, fate: Fate) {
    if (fate === 'dropped') return null;
    if (fate === 'portal') return { status: 200, headers: {}, data: '<html>Sign in to the Wi-Fi</html>' };
    const status = STATUSES[fate];
    if (status) {
      const headers = { [SERVER_TIME_HEADER]: String(this.world.time.now) };
      return { status, headers, data: { code: fate, message: 'Try again' } };
    }
    const { config } = packet;
    const { statusCode, headers, body } = await this.world.app().inject({
      method: config.method as 'GET',
      url: axios.getUri({ url: config.url, params: config.params }),
      headers: config.headers.toJSON() as Record<string, string>,
      payload: config.data,
    });
    this.onArrival(packet, statusCode);
    return { status: statusCode, headers, data: body };
  }
}
