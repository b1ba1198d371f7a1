import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { readWanted } from "@/components/paywall/openPaywall";
import { PaywallScreen } from "@/components/paywall/PaywallScreen";

export default function Paywall(): ReactNode {
  const params = useLocalSearchParams<{ feature?: string }>();
  return <PaywallScreen feature={params.feature} wanted={readWanted(params)} />;
}
