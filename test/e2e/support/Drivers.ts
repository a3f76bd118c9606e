import type { OrderStatus } from '@/store/api/generated';

import { JsonClient } from './JsonClient';

export type DriverStep = Extract<
  OrderStatus,
  'arrived_pickup' | 'loading' | 'in_transit' | 'delivered'
>;

type DriverAction = 'pause' | 'resume' | 'offline' | 'online' | 'read' | 'withdraw';

interface SimulatedDriver {
  id: string;
  fullName: string;
  lat: number;
  lng: number;
}

/** The driver simulator. In tests a driver stands still and acts only when told. */
export class Drivers {
  readonly simulator: JsonClient;
  private readonly acceptedOrderIds = new Set<string>();

  constructor(simulatorUrl: string) {
    this.simulator = new JsonClient(simulatorUrl);
  }

  async acceptOrder(orderId: string, driverName?: string): Promise<SimulatedDriver> {
    // Actions reach only an order's latest driver, so one who withdrew would stay online.
    if (this.acceptedOrderIds.has(orderId)) await this.runAction(orderId, 'offline');
    const driver = await this.simulator.post<SimulatedDriver>(`/orders/${orderId}/accept`, {
      driverName,
    });
    this.acceptedOrderIds.add(orderId);
    return driver;
  }

  /** Takes every step up to `status`. */
  async advanceOrder(orderId: string, status: DriverStep, deliveryCode?: string | null) {
    await this.simulator.post(`/orders/${orderId}/advance`, { status, deliveryCode });
  }

  /** Moves along the route and sends one position. */
  driveForward(orderId: string, meters: number): Promise<SimulatedDriver> {
    return this.simulator.post(`/orders/${orderId}/step`, { meters });
  }

  async runAction(orderId: string, action: DriverAction): Promise<void> {
    await this.simulator.post(`/orders/${orderId}/${action}`);
  }

  async sendMessage(orderId: string, body: string): Promise<void> {
    await this.simulator.post(`/orders/${orderId}/messages`, { body });
  }

  /** Lists the text of each customer message that reached the driver, repeats included. */
  async listReceivedMessages(orderId: string): Promise<string[]> {
    const path = `/orders/${orderId}/messages`;
    const { items } = await this.simulator.get<{ items: { body: string }[] }>(path);
    return items.map((message) => message.body);
  }

  /** Going online also sends fresh positions, which the pickup estimates of a quote need. */
  async setIdleDriversOnline(online: boolean): Promise<void> {
    await this.simulator.put('/fleet/online', { online });
  }

  async disconnectAssignedDrivers(): Promise<void> {
    for (const orderId of this.acceptedOrderIds) await this.runAction(orderId, 'offline');
  }
}
