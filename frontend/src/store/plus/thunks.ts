import isEqual from "fast-deep-equal";

import { confirmPurchase } from "@/domain/plus/words";
import { Problem } from "@/domain/Problem";
import type { Plan, Purchase } from "@/domain/records/model";
import { type Message, msg } from "@/locales";
import type { Offer, PurchaseOutcome } from "@/services/Billing";

import { showNotice } from "../notices/thunks";
import { clearFlags, setFlag } from "../phone/flags";
import { selectIsOnline } from "../phone/slice";
import { selectSelf, selectStorageId } from "../records/selectors";
import { editSelf } from "../records/thunks";
import type { Thunk } from "../types";
import { selectIsAwaitingApproval } from "./selectors";

const ANSWER_MS = 10_000;

/** Buying and restoring show the store's own sheet, where a person takes their time. */
const SHEET_MS = 90_000;

export function loadOffers(): Thunk<Promise<Offer[]>> {
  return (_, __, { billing }) => answerWithin(ANSWER_MS, billing.getPlans());
}

/** A purchase that goes through after the time-out is still kept. */
export function buyPlus(plan: Plan): Thunk<Promise<PurchaseOutcome["status"]>> {
  return (dispatch, _, { billing }) => {
    const buying = billing.purchase(plan).then(async (outcome) => {
      if (outcome.status === "purchased") {
        await dispatch(keepPurchase(outcome.purchase, confirmPurchase(outcome.purchase, plan)));
      } else if (outcome.status === "pending") {
        await dispatch(setFlag("purchasePending"));
        dispatch(showNotice("info", msg("Your purchase needs approval first.")));
      }
      return outcome.status;
    });
    return answerWithin(SHEET_MS, buying);
  };
}

/** Resolves to whether the store knew of a purchase. */
export function restorePurchases(): Thunk<Promise<boolean>> {
  return (dispatch, _, { billing }) => {
    const restoring = billing.restore().then(async (purchase) => {
      if (purchase === "cancelled") return false;
      if (purchase) await dispatch(keepPurchase(purchase, msg("Plus is restored.")));
      else dispatch(showNotice("info", msg("This store account has no Plus to restore.")));
      return purchase !== null;
    });
    return answerWithin(SHEET_MS, restoring);
  };
}

/** Brings the member's record up to date with the store. A refusal or a time-out changes nothing. */
export function checkStore(): Thunk {
  return (dispatch, getState, { billing, coalesce }) =>
    coalesce("store-check", async () => {
      const before = getState();
      if (!selectStorageId(before)) return;
      const purchase = await answerWithin(ANSWER_MS, billing.current());

      const after = getState();
      const isStale =
        selectStorageId(after) !== selectStorageId(before) ||
        selectSelf(after).purchase !== selectSelf(before).purchase;
      // Offline the store answers from its cache, which may lack a renewal.
      const trusted = purchase !== null || selectIsOnline(after);
      const held = selectSelf(after).purchase;
      if (!trusted || isStale || isEqual(purchase, held)) return;

      const isApproved =
        purchase && purchase.plan !== held?.plan && selectIsAwaitingApproval(after);
      await dispatch(
        isApproved ? keepPurchase(purchase, confirmPurchase(purchase)) : editSelf({ purchase }),
      );
    });
}

function keepPurchase(purchase: Purchase, text: Message): Thunk {
  return async (dispatch, _, { haptics }) => {
    await dispatch(editSelf({ purchase }));
    haptics.play("success");
    dispatch(showNotice("success", text));
    await dispatch(clearFlags(["purchasePending"]));
  };
}

function answerWithin<Answer>(ms: number, call: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const silence = new Problem(
      msg("The store hasn't answered. Check your connection and try again."),
    );
    const timer = setTimeout(() => reject(silence), ms);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
