import type { Plan, Purchase } from "@/domain/records/model";

import type { Unsubscribe } from "./Unsubscribe";

export interface Offer {
  plan: Plan;
  price: number;
  /** The price as the store writes it for this user. */
  displayPrice: string;
  /** Null unless this user can have a free trial. */
  trialDays: number | null;
}

export type PurchaseOutcome =
  { status: "purchased"; purchase: Purchase } | { status: "pending" } | { status: "cancelled" };

/** The phone's store. A call rejects when the store refuses, and may never answer. */
export interface Billing {
  /** False on a phone where Plus can't be bought. */
  canSell: boolean;
  getPlans(): Promise<Offer[]>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<Purchase | "cancelled" | null>;
  current(): Promise<Purchase | null>;
  /** A renewal, a refund, or a pending purchase that went through. */
  onChange(listener: () => void): Unsubscribe;
}
