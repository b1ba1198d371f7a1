import type { Instant } from "@/domain/calendar";
import type { Plan, Purchase } from "@/domain/records/model";
import type { Billing, Offer, PurchaseOutcome } from "@/services/Billing";
import type { Unsubscribe } from "@/services/Unsubscribe";

import { type Account, NEW_ACCOUNT, newPurchase, purchaseAt, trialDays } from "./account";

const PRICES: readonly (readonly [Plan, number])[] = [
  ["monthly", 2.99],
  ["yearly", 17.99],
  ["lifetime", 39.99],
];

/** `cancel` and `pend` touch only a purchase. `refuse` and `hang` touch every call. */
export type StoreAnswer = "succeed" | "cancel" | "pend" | "refuse" | "hang";

interface Options {
  now: () => Instant;
  canSell?: boolean;
  account?: Account;
  onSave?: (account: Account) => void;
}

/** A phone's store with one customer. Plans renew and run out by the clock it is given. */
export class FakeBilling implements Billing {
  readonly canSell: boolean;
  answer: StoreAnswer = "succeed";
  private account: Account;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: Options) {
    this.canSell = options.canSell ?? true;
    this.account = options.account ?? NEW_ACCOUNT;
  }

  async getPlans(): Promise<Offer[]> {
    await this.reach();
    return PRICES.map(([plan, price]) => ({
      plan,
      price,
      displayPrice: `$${price.toFixed(2)}`,
      trialDays: trialDays(this.account, plan),
    }));
  }

  async purchase(plan: Plan): Promise<PurchaseOutcome> {
    await this.reach();
    if (this.answer === "cancel") return { status: "cancelled" };
    if (this.answer === "succeed") return { status: "purchased", purchase: this.sell(plan) };
    this.save({ awaitingApproval: plan });
    return { status: "pending" };
  }

  async restore(): Promise<Purchase | "cancelled" | null> {
    return this.answer === "cancel" ? "cancelled" : this.current();
  }

  async current(): Promise<Purchase | null> {
    await this.reach();
    return purchaseAt(this.account, this.options.now());
  }

  onChange(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The customer bought on another phone, which this one learns only by asking. */
  buyElsewhere(plan: Plan): void {
    this.sell(plan);
  }

  approvePending(): void {
    if (this.account.awaitingApproval) this.sell(this.account.awaitingApproval);
    this.announce();
  }

  /** The customer cancels: the plan runs to the end of the period that is paid for. */
  stopRenewing(): void {
    const purchase = purchaseAt(this.account, this.options.now());
    this.save({ purchase: purchase && { ...purchase, willRenew: false } });
    this.announce();
  }

  refund(): void {
    this.save({ purchase: null });
    this.announce();
  }

  private sell(plan: Plan): Purchase {
    const purchase = newPurchase(this.account, plan, this.options.now());
    const hasSubscribed = this.account.hasSubscribed || plan !== "lifetime";
    this.save({ purchase, hasSubscribed, awaitingApproval: null });
    return purchase;
  }

  private save(change: Partial<Account>): void {
    this.account = { ...this.account, ...change };
    this.options.onSave?.(this.account);
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }

  private reach(): Promise<void> {
    return new Promise((resolve, reject) => {
      if (this.answer === "refuse") reject(new Error("The store refused"));
      else if (this.answer !== "hang") resolve();
    });
  }
}
