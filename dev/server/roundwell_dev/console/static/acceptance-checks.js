import { createElement, getElement } from './dom.js';

export function renderSteps(title, { steps, expected }) {
  getElement('steps-title').textContent = title;
  getElement('steps').replaceChildren(
    createElement(
      'p',
      { className: 'muted' },
      `In the phone window, with a login under “${title}”:`,
    ),
    createElement('ol', {}, ...steps.map((step) => createElement('li', {}, step))),
    createElement('p', { className: 'expected' }, `Expected: ${expected}`),
  );
}

export function renderAcceptanceCheck(check, index, onSelect) {
  function selectCheck({ currentTarget: button }) {
    for (const row of button.parentElement.children) row.ariaCurrent = String(row === button);
    onSelect(check);
  }

  return createElement(
    'button',
    { className: 'row', onclick: selectCheck },
    createElement('span', { className: 'avatar' }, String(index + 1)),
    createElement('strong', { className: 'grow' }, check.title),
  );
}
