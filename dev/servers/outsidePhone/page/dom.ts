// ─── Outside phone: finding and making elements ──────────────────────────────

export function element<Kind extends HTMLElement = HTMLElement>(id: string): Kind {
  const found = document.getElementById(id);
  if (!found) throw new Error(`The page has no #${id}.`);
  return found as Kind;
}

export function field(id: string): HTMLInputElement {
  return element<HTMLInputElement>(id);
}

export function showText(id: string, text: string): void {
  element(id).textContent = text;
}

export function onSubmit(formId: string, handle: () => unknown): void {
  element(formId).addEventListener('submit', (event) => {
    event.preventDefault();
    handle();
  });
}

export function newButton(title: string, onPress: () => void, detail?: string): HTMLButtonElement {
  const button = Object.assign(document.createElement('button'), {
    type: 'button',
    onclick: onPress,
  });
  button.append(title);
  if (detail)
    button.append(Object.assign(document.createElement('small'), { textContent: detail }));
  return button;
}
