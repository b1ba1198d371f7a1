import fc from "fast-check";
import { expect, test } from "vitest";

import { EventWindow } from "./EventWindow";
import { RelayConnection } from "./RelayConnection";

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

test("whoever comes and goes, a signal reaches the partner alone, and no room is left over", () => {
  const step = fc.tuple(fc.constantFrom("join", "join", "leave", "signal"), fc.nat(11));
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
      const rooms = new Map();
      const phones = [];
      let members = [];
      let heard = [];
      for (const [action, pick] of steps) {
        const picked = phones.at(-1 - (pick % 4));
        if (action === "join") {
          const phone = { deviceId: `device ${pick % 3}`, number: phones.length };
          const transport = {
            send: ({ type }) => type === "changed" && heard.push(phone.number),
            hasRoomFor: () => true,
            close() {},
          };
          phone.connection = new RelayConnection(
            rooms,
            { deviceId: phone.deviceId, sharedId: "room" },
            transport,
          );
          phone.connection.receive("join", undefined, 0);
          phones.push(phone);
          members = [...members.filter(({ deviceId }) => deviceId !== phone.deviceId), phone].slice(
            0,
            2,
          );
        } else if (action === "leave") {
          picked?.connection.leave();
          members = members.filter((phone) => phone !== picked);
        } else {
          heard = [];
          picked?.connection.receive("changed", undefined, 0);
          const partners = members.includes(picked)
            ? members.filter((phone) => phone !== picked)
            : [];
          expect(heard).toEqual(partners.map(({ number }) => number));
        }
      }
      for (const { connection } of phones) connection.leave();
      expect(rooms.size).toBe(0);
    }),
    { seed: 7, numRuns: 300 },
  );
});
