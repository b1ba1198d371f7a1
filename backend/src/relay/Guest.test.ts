import fc from "fast-check";
import { expect, test } from "vitest";

import { EventWindow } from "./EventWindow";
import { Guest } from "./Guest";

test("an event is admitted exactly when the ten seconds before it hold under 120", () => {
  const gaps = fc.array(fc.constantFrom(0, 0, 0, 0, 1, 50, 250), {
    minLength: 600,
    maxLength: 900,
  });
  fc.assert(
    fc.property(gaps, (gaps) => {
      const events = new EventWindow();
      const admitted = [];
      let now = 0;
      for (const gap of gaps) {
        now += gap;
        const hasRoom = admitted.filter((time) => now - time < 10_000).length < 120;
        expect(events.admits(now)).toBe(hasRoom);
        if (hasRoom) admitted.push(now);
      }
    }),
    { seed: 7, numRuns: 20 },
  );
});

test("whoever comes and goes, a signal reaches the other seat alone, and no room is left over", () => {
  const step = fc.tuple(fc.constantFrom("join", "join", "leave", "signal"), fc.nat(11));
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
      const rooms = new Map();
      const phones = [];
      let seated = [];
      let heard = [];
      for (const [action, pick] of steps) {
        const picked = phones.at(-1 - (pick % 4));
        if (action === "join") {
          const phone = { deviceId: `device ${pick % 3}`, number: phones.length };
          const line = {
            send: ({ type }) => type === "changed" && heard.push(phone.number),
            hangUp() {},
          };
          phone.guest = new Guest(rooms, { deviceId: phone.deviceId, sharedId: "room" }, line);
          phone.guest.receive("join", undefined, 0);
          phones.push(phone);
          seated = [...seated.filter(({ deviceId }) => deviceId !== phone.deviceId), phone].slice(
            0,
            2,
          );
        } else if (action === "leave") {
          picked?.guest.leave();
          seated = seated.filter((phone) => phone !== picked);
        } else {
          heard = [];
          picked?.guest.receive("changed", undefined, 0);
          const partners = seated.includes(picked)
            ? seated.filter((phone) => phone !== picked)
            : [];
          expect(heard).toEqual(partners.map(({ number }) => number));
        }
      }
      for (const { guest } of phones) guest.leave();
      expect(rooms.size).toBe(0);
    }),
    { seed: 7, numRuns: 300 },
  );
});
