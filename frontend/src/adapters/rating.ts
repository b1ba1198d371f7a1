import { isAvailableAsync, requestReview } from "expo-store-review";

import type { Rating } from "@/services/Rating";

export const rating: Rating = {
  async request() {
    if (await isAvailableAsync()) await requestReview();
  },
};
