// ─── Component: a list of choices with one ticked or unticked ────────────────

export function toggled<Choice>(chosen: Choice[], choice: Choice): Choice[] {
  return chosen.includes(choice) ? chosen.filter((other) => other !== choice) : [...chosen, choice];
}
