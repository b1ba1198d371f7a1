// Each couple is drawn around the point on the ground between them.

const shape = (path: string): string => `<path d="${path}" stroke-width="2"/>`;
const limb = (path: string, width: number): string =>
  `<path d="${path}" fill="none" stroke-width="${width}"/>`;
const head = (x: number, y: number, radius: number, tilt: number): string =>
  `<ellipse rx="${radius}" ry="${radius * 1.2}" transform="translate(${x} ${y}) rotate(${tilt})"/>`;

export const HOLDING_HANDS = [
  head(-58, -300, 18, 10),
  limb("M-60-286L-62-266", 15),
  shape(
    "M-70-272Q-98-266-98-248L-90-196L-92-150Q-92-110-87-80L-86-10L-95-1H-70L-67-82L-62-136L-55-82L-53-1H-29L-38-10L-35-82Q-32-116-34-150L-36-196L-27-248Q-28-266-54-272Z",
  ),
  limb("M-92-252L-104-200", 17),
  limb("M-104-200L-102-148", 13),
  limb("M-33-252L-20-202", 17),
  limb("M-20-202L1-154", 13),
  head(56, -277, 16, -12),
  shape("M44-292Q62-304 73-284Q78-264 90-252Q100-242 110-240Q96-232 82-238L56-244Z"),
  limb("M58-264L59-246", 12),
  shape(
    "M52-250Q32-246 33-230L43-186Q30-150 22-78Q46-68 72-74Q100-70 122-88Q92-130 75-186L85-230Q86-246 66-250Z",
  ),
  limb("M37-236L24-194", 12),
  limb("M24-194L4-153", 10),
  limb("M82-236L95-194", 12),
  limb("M95-194L108-154", 9),
  shape("M40-80Q38-50 46-12L40-1H55L54-14Q58-50 57-80Z"),
  shape("M66-80Q68-48 77-12L76-1H92L85-13Q86-52 83-80Z"),
].join("");

export const SITTING = [
  head(-36, -200, 26, 14),
  limb("M-40-180L-44-156", 24),
  shape(
    "M-58-160Q-98-152-104-126Q-116-84-118-58Q-114-44-98-40Q-108-14-96 0H14Q18-60 14-128Q8-152-28-160Z",
  ),
  head(20, -166, 23, -30),
  shape("M6-190Q36-198 48-168Q56-146 70-126L30-104L8-140Z"),
  shape("M10-120L44-136Q76-132 82-110Q92-78 94-54Q92-42 80-40Q96-18 88 0H8Z"),
  limb("M-4-138Q40-130 78-108", 22),
  limb("M-108-70L-132-8H-144", 15),
  limb("M86-62L112-6H122", 12),
].join("");
