interface SystemDialogOptions<Action extends string> {
  title: string;
  message: string;
  actions: Action[];
}

/** Stands in for a dialog of the operating system. Resolves with undefined on Escape. */
export function showSystemDialog<Action extends string>({
  title,
  message,
  actions,
}: SystemDialogOptions<Action>): Promise<Action | undefined> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  dialog.append(createTextElement('h2', title), createTextElement('p', message));
  for (const action of actions) {
    const button = createTextElement('button', action);
    button.addEventListener('click', () => dialog.close(action));
    dialog.append(button);
  }

  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(actions.find((action) => action === dialog.returnValue));
    });
  });
}

function createTextElement(tagName: 'h2' | 'p' | 'button', text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}
