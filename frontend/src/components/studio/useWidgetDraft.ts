import { useEffect, useRef } from "react";

import { openPaywall } from "@/components/paywall/openPaywall";
import type { PlusFeature } from "@/domain/plus/allowance";
import type { WidgetConfig } from "@/domain/records/model";
import { DEFAULT_WIDGET } from "@/domain/records/read";
import { FIELD_RULES } from "@/domain/records/rules";
import { useCommand } from "@/hooks/useCommand";
import { useForm } from "@/hooks/useForm";
import { useAppSelector } from "@/hooks/useStore";
import { msg } from "@/locales";
import { selectAllowance } from "@/store/plus/selectors";
import { selectWidgetConfig } from "@/store/records/selectors";
import { saveWidget } from "@/store/widgets/thunks";

type Choice = Partial<WidgetConfig>;

export interface WidgetDraft {
  /** The widget in use, with the unsaved choices on top. */
  config: WidgetConfig;
  captionError: string | undefined;
  changed: boolean;
  unlocked: boolean;
  saving: boolean;
  /** What a chip or a tile needs to offer one value. */
  option: <Field extends keyof WidgetConfig>(
    field: Field,
    value: WidgetConfig[Field],
  ) => { selected: boolean; locked: boolean; onPress: () => void };
  choose: (choice: Choice) => void;
  /** A purchase saves the draft. `example` only shows on the paywall. */
  offerPlus: (example?: Choice, onUnlocked?: () => void) => void;
  save: () => void;
  discard: () => void;
}

const NO_CHOICES: Choice = {};
const RULES = FIELD_RULES.widget.partial();

/** Holds only what the user touched, so that it outlasts a purchase and a partner's edit alike. */
export function useWidgetDraft(): WidgetDraft {
  const unlocked = useAppSelector(selectAllowance).widgetStudio;
  const saved = useAppSelector(selectWidgetConfig);
  const { busy, run } = useCommand();
  const inUse = unlocked ? saved : DEFAULT_WIDGET;
  const form = useForm({
    initialValues: NO_CHOICES,
    validationSchema: RULES,
    onSubmit: (choices) => save(choices),
  });
  const config = { ...inUse, ...form.values };
  // A section that skips a render keeps its old handlers, so these read the newest values.
  const newest = useRef(form.values);
  useEffect(() => {
    newest.current = form.values;
  });

  function save(choices: Choice): void {
    run(
      saveWidget(without(choices, inUse)),
      msg("Your widget couldn't be saved. Try again."),
      () => {
        void form.setValues((latest) => without(latest, choices));
      },
    );
  }

  function choose(choice: Choice): void {
    // Without Plus, going back to the free option is no choice, and must not hide a kept design.
    const implied = unlocked ? NO_CHOICES : DEFAULT_WIDGET;
    void form.setValues(
      (values) => without({ ...values, ...choice }, implied),
      choice.caption !== undefined,
    );
  }

  function offerPlus(tapped: Choice, example?: Choice, onUnlocked?: () => void): void {
    const choices = { ...newest.current, ...tapped };
    const { style, font, filter, caption, collage } = { ...inUse, ...choices, ...example };
    const finish = (): void => {
      save(choices);
      onUnlocked?.();
    };
    openPaywall(featureOf(tapped), finish, { style, font, filter, caption, collage });
  }

  return {
    config,
    captionError: form.errors.caption,
    changed: Object.keys(without(form.values, inUse)).length > 0,
    unlocked,
    saving: busy,
    option(field, value) {
      const locked = !unlocked && value !== DEFAULT_WIDGET[field];
      const onPress = (): void => {
        choose({ [field]: value });
        if (locked) offerPlus({ [field]: value });
      };
      return { selected: config[field] === value, locked, onPress };
    },
    choose,
    offerPlus: (example, onUnlocked) => offerPlus(NO_CHOICES, example, onUnlocked),
    save: () => form.handleSubmit(),
    discard: () => form.resetForm(),
  };
}

/** For `memo`: a section draws again only when a field that it shows has changed. */
export function sameIn(...fields: (keyof WidgetConfig)[]) {
  return ({ draft: a }: { draft: WidgetDraft }, { draft: b }: { draft: WidgetDraft }): boolean =>
    a.unlocked === b.unlocked && fields.every((field) => a.config[field] === b.config[field]);
}

function featureOf({ displayedDateId, countdownDateId, rotation }: Choice): PlusFeature {
  if (displayedDateId ?? countdownDateId) return "dateOnWidget";
  return rotation ? "photos" : "widgetStudio";
}

function without(choices: Choice, known: Choice): Choice {
  const fresh = Object.entries(choices).filter(
    ([field, value]) => known[field as keyof Choice] !== value,
  );
  return Object.fromEntries(fresh);
}
