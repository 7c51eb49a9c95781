import type {AxiosResponse} from 'axios';
import {toHttpRequest} from '../memoryServer/httpMessages';
import type {World} from './World';

/** Follows the server's records through its responses, and checks each overwrite when it happens. */
export class ServerObserver {
  private readonly titlesByRecordId = new Map<string, string>();

  constructor(private readonly world: World) {}

  observeResponse(
    deviceName: string,
    {config, data, status}: AxiosResponse,
  ): void {
    const {method, path, body} = toHttpRequest(config);
    if (method === 'PUT' && status === 409) {
      const {revision} = body as {revision: string};
      this.world.checkInvariant(
        'noFalseConflict',
        JSON.parse(data).record?.revision !== revision,
        () => `A replay of PUT ${path} conflicts with itself`,
      );
    }
    if (status >= 300 || method === 'GET' || !path.startsWith('/records')) {
      return;
    }
    const {id, title} =
      method === 'DELETE'
        ? {id: path.slice('/records/'.length), title: undefined}
        : JSON.parse(data).record;
    const previousTitle = this.titlesByRecordId.get(id);
    if (previousTitle && previousTitle !== title) {
      this.world.checkInvariant(
        'noLoss',
        this.world.model.isReleasedOn(deviceName, previousTitle),
        () =>
          `${deviceName} overwrote ${previousTitle}, which its user never chose to replace`,
      );
    }
    if (title) {
      this.titlesByRecordId.set(id, title);
    } else {
      this.titlesByRecordId.delete(id);
    }
  }
}
