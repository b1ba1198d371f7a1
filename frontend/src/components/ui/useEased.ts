import { useEffect, useEffectEvent, useState } from "react";
import { Animated, Easing } from "react-native";

import { motion } from "@/theme";

import { useReducedMotion } from "./useReducedMotion";

interface Options {
  from?: number;
  duration?: number;
  delay?: number;
  onArrive?: () => void;
}

/** A value for opacity and transforms that eases to its target, or jumps under Reduce Motion. */
export function useEased(target: number, options: Options = {}): Animated.Value {
  const { from = target, duration = motion.base, delay = 0, onArrive } = options;
  const still = useReducedMotion();
  const [value] = useState(() => new Animated.Value(still ? target : from));
  const arrive = useEffectEvent(() => onArrive?.());

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: still ? 0 : duration,
      delay: still ? 0 : delay,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && arrive());
    return () => animation.stop();
  }, [value, target, duration, delay, still]);

  return value;
}
