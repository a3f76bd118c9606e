import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type {
  ActiveOrder,
  Language,
  OrderDetail,
  OrderRequest,
  OrderStatus,
  Quote,
  SignInResult,
} from '@/store/api/generated';

import type { Drivers } from './Drivers';
import { JsonClient } from './JsonClient';
import { CUSTOMER_NAMES, STOPS, TEST_CARDS } from './sampleData';
import { generatePhoneNumber, type Server } from './Server';

interface OrderOptions extends Partial<OrderRequest> {
  /** `delivered` lasts only with `cardNumber: TEST_CARDS.captureRefused`. */
  status?: Exclude<OrderStatus, 'pending_payment' | 'abandoned' | 'expired'>;
  /** Pays by this card, not from the wallet. */
  cardNumber?: string;
  driverName?: string;
}

const buildIdempotencyHeaders = () => ({ 'Idempotency-Key': randomUUID() });

/** Signs a new phone number in through the API. The user has no profile yet. */
export async function signInNewUser(server: Server): Promise<{ phone: string; token: string }> {
  const api = new JsonClient(server.urls.api);
  const phone = generatePhoneNumber();
  await api.post('/auth/phone/start', { phone });
  const { code } = await server.readLatestSms(phone);
  const { accessToken } = await api.post<SignInResult>('/auth/phone/verify', { phone, code });
  return { phone, token: accessToken };
}

/** A signed-in customer. Its methods arrange data through the real API, without the app. */
export class Customer {
  readonly api: JsonClient;

  private constructor(
    private readonly server: Server,
    private readonly drivers: Drivers,
    readonly language: Language,
    readonly phone: string,
    readonly token: string,
  ) {
    const headers = { Authorization: `Bearer ${token}`, 'Accept-Language': language };
    this.api = new JsonClient(server.urls.api, headers);
  }

  static async create(server: Server, drivers: Drivers, language: Language): Promise<Customer> {
    const { phone, token } = await signInNewUser(server);
    const customer = new Customer(server, drivers, language, phone, token);
    await customer.api.put('/me', { fullName: CUSTOMER_NAMES[language], language });
    return customer;
  }

  async topUpWallet(amountHalalas: number, { cardNumber = TEST_CARDS.mada, save = false } = {}) {
    const source = { type: 'new_card', token: await this.server.tokenizeCard(cardNumber), save };
    await this.api.post('/wallet/topup', { amountHalalas, source }, buildIdempotencyHeaders());
  }

  getOrder(orderId: string): Promise<OrderDetail> {
    return this.api.get(`/orders/${orderId}`);
  }

  async getActiveOrder(): Promise<OrderDetail> {
    const { order } = await this.api.get<ActiveOrder>('/orders/active');
    if (!order) throw new Error(`Customer ${this.phone} has no active order`);
    return order;
  }

  /** Books a van between `STOPS`, topping the wallet up by its price, and takes it to `status`. */
  async createOrder(options: OrderOptions = {}): Promise<OrderDetail> {
    const { status = 'searching', cardNumber, driverName, ...overrides } = options;
    const { id, deliveryCode } = await this.confirmOrder(overrides, cardNumber);
    if (status === 'cancelled') {
      await this.api.post(`/orders/${id}/cancel`, { expectedFeeHalalas: 0 });
    } else if (status !== 'searching') {
      await this.drivers.acceptOrder(id, driverName);
      if (status !== 'assigned') {
        const step = status === 'completed' ? 'delivered' : status;
        await this.drivers.advanceOrder(id, step, deliveryCode);
      }
    }
    await expect.poll(async () => (await this.getOrder(id)).status).toBe(status);
    return this.getOrder(id);
  }

  private async confirmOrder(overrides: Partial<OrderRequest>, cardNumber?: string) {
    const details = { ...STOPS[this.language], vehicleCode: 'van', ...overrides };
    const { vehicles } = await this.api.post<Quote>('/quotes', details);
    const price = vehicles.find((vehicle) => vehicle.code === details.vehicleCode);
    if (!price) throw new Error(`The quote has no vehicle ${details.vehicleCode}`);
    if (!cardNumber) await this.topUpWallet(price.totalHalalas);

    const paymentMethod = cardNumber ? 'card' : 'wallet';
    const request = { ...details, paymentMethod, expectedTotalHalalas: price.totalHalalas };
    const { id } = await this.api.post<OrderDetail>('/orders', request, buildIdempotencyHeaders());
    if (cardNumber) {
      const source = { type: 'new_card', token: await this.server.tokenizeCard(cardNumber) };
      const body = { orderId: id, source };
      await this.api.post('/payments/authorize', body, buildIdempotencyHeaders());
    }
    return this.getOrder(id);
  }
}
