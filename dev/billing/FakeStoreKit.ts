import { productId } from "@/adapters/ios/appStore";
import type { Instant } from "@/domain/calendar";
import { type Plan, PLANS } from "@/domain/records/model";

import { type Account, afterSale, subscriptionAt, TRIAL_DAYS } from "./account";
import type {
  Entitlement,
  Product,
  Sale,
  StoreKit,
} from "../../frontend/modules/store-kit/StoreKit";

const PRICES: Record<Plan, number> = { monthly: 2.99, yearly: 17.99, lifetime: 39.99 };
const OWN = { isFamilyShared: false, isUpgraded: false };
const LIFETIME: Entitlement = { ...OWN, productId: productId("lifetime"), isIntroductory: false };

/** `cancel` and `pend` touch only a purchase. `refuse` and `hang` touch every call. */
export type StoreAnswer = "succeed" | "cancel" | "pend" | "refuse" | "hang";

interface Customer {
  now(): Instant;
  answer(): StoreAnswer;
  account(): Account;
  save(account: Account): void;
}

/** The App Store with one customer, for the real adapter. Plans renew and run out by their clock. */
export class FakeStoreKit implements StoreKit {
  private readonly listeners = new Set<() => void>();

  constructor(private readonly customer: Customer) {}

  async products(ids: string[]): Promise<Product[]> {
    await this.reach();
    const isEligible = !this.customer.account().subscription;
    return PLANS.filter((plan) => ids.includes(productId(plan))).map((plan) => ({
      id: productId(plan),
      price: PRICES[plan],
      displayPrice: `$${PRICES[plan].toFixed(2)}`,
      intro:
        plan === "yearly"
          ? { isFree: true, isEligible, unit: "day", units: TRIAL_DAYS }
          : undefined,
    }));
  }

  async purchase(id: string): Promise<Sale> {
    const answer = await this.reach();
    const plan = PLANS.find((each) => productId(each) === id);
    if (!plan) throw new Error(`The store has no product ${id}`);
    if (answer === "cancel") return { status: "cancelled" };
    if (answer === "pend") {
      this.change({ awaitingApproval: plan });
      return { status: "pending" };
    }
    this.sell(plan);
    return {
      status: "purchased",
      entitlement: plan === "lifetime" ? LIFETIME : this.subscribed()!,
    };
  }

  async entitlements(): Promise<Entitlement[]> {
    await this.reach();
    const lifetime = this.customer.account().ownsLifetime ? LIFETIME : null;
    return [this.subscribed(), lifetime].filter((each) => each !== null);
  }

  async sync(): Promise<boolean> {
    return (await this.reach()) !== "cancel";
  }

  addListener(_: "onTransaction", listener: () => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Tells no listener, as when the customer buys on another phone. */
  sell(plan: Plan): void {
    this.customer.save(afterSale(this.customer.account(), plan, this.customer.now()));
  }

  approvePending(): void {
    const { awaitingApproval } = this.customer.account();
    if (awaitingApproval) this.sell(awaitingApproval);
    this.announce();
  }

  /** The customer cancels: the plan runs to the end of the period that is paid for. */
  stopRenewing(): void {
    const running = subscriptionAt(this.customer.account(), this.customer.now());
    if (running) this.change({ subscription: { ...running, renewsAs: null } });
    this.announce();
  }

  /** Takes back Lifetime, or else the subscription. */
  refund(): void {
    const { ownsLifetime, subscription } = this.customer.account();
    const ended = subscription && { ...subscription, expiresAt: 0, renewsAs: null };
    this.change(ownsLifetime ? { ownsLifetime: false } : { subscription: ended });
    this.announce();
  }

  private subscribed(): Entitlement | null {
    const running = subscriptionAt(this.customer.account(), this.customer.now());
    if (!running) return null;
    const { plan, expiresAt, isTrial, renewsAs } = running;
    return {
      ...OWN,
      productId: productId(plan),
      isIntroductory: isTrial,
      expiresAt,
      willRenew: renewsAs !== null,
    };
  }

  private change(fields: Partial<Account>): void {
    this.customer.save({ ...this.customer.account(), ...fields });
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }

  private reach(): Promise<StoreAnswer> {
    const answer = this.customer.answer();
    return new Promise((resolve, reject) => {
      if (answer === "refuse") reject(new Error("The store refused"));
      else if (answer !== "hang") resolve(answer);
    });
  }
}
