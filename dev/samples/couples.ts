import { type Day, plusDays, plusMonths } from "@/domain/calendar";
import { DATE_KINDS } from "@/domain/records/model";

import type { PhoneOptions } from "../phone/PhoneOptions";

interface Couple {
  title: string;
  phones?: Pick<PhoneOptions, "timeZone">[];
  on: (today: Day) => Pick<PhoneOptions, "plus"> & Required<Pick<PhoneOptions, "counter">>;
}

const OCCASIONS = [
  "Trip to the coast",
  "Concert",
  "Dinner with friends",
  "Moving day",
  "Long walk",
];

export type CoupleName = "day99" | "anniversary" | "apart" | "heavy" | "story";

export const COUPLES: Record<CoupleName, Couple> = {
  day99: { title: "Day 99", on: () => ({ counter: { days: 99, photos: 1 } }) },
  anniversary: {
    title: "First anniversary",
    on: (today) => ({
      counter: {
        startDate: plusMonths(today, -12),
        photos: [3],
        dates: [{ title: "First kiss", date: plusDays(today, -341) }],
      },
    }),
  },
  apart: {
    title: "Long distance",
    phones: [{ timeZone: "Europe/Berlin" }, { timeZone: "America/Los_Angeles" }],
    on: (today) => ({
      plus: "yearly",
      counter: {
        days: 847,
        label: "Since we met",
        photos: [1, 4, 2, 0, 7],
        widget: { style: "polaroid", caption: "Same sky", rotation: true },
        dates: [
          { title: "See you at arrivals", date: plusDays(today, 12), kind: "countdown" },
          { title: "First call", date: plusDays(today, -690) },
          { title: "One address", date: plusDays(today, 204), kind: "milestone" },
        ],
      },
    }),
  },
  heavy: {
    title: "Sixty years",
    on: (today) => ({
      plus: "lifetime",
      counter: {
        startDate: plusDays(plusMonths(today, -60 * 12), -40),
        label: "Married",
        photos: 20,
        notes: 15_000,
        widget: { rotation: true },
        dates: Array.from({ length: 500 }, (_, index) => ({
          title: `${OCCASIONS[index % OCCASIONS.length]} ${index + 1}`,
          date: plusDays(today, 1500 - index * 11),
          kind: DATE_KINDS[index % DATE_KINDS.length],
          remind7: true,
          remind3: true,
        })),
      },
    }),
  },
  story: {
    title: "500 memories",
    on: (today) => ({
      plus: "lifetime",
      counter: {
        startDate: plusDays(today, -25_040),
        photos: 1,
        notes: 15_000,
        memories: Array.from({ length: 500 }, (_, index) => ({
          occasionKey: `d${(Math.floor(index / 2) + 1) * 100}`,
          text: `${OCCASIONS[index % OCCASIONS.length]}. `.repeat(1 + (index % 20)),
          picture: index % 8,
        })),
      },
    }),
  },
};
