const renderedData = new Map();

export function getElement(id) {
  return document.getElementById(id);
}

/** String children become text nodes, so no user's text is ever parsed as HTML. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function createButton(label, onclick, className = 'button secondary') {
  return createElement('button', { className, onclick }, label);
}

export function createRow(title, detail, ...trailing) {
  const text = createElement(
    'span',
    { className: 'grow' },
    createElement('strong', {}, title),
    createElement('small', {}, detail),
  );
  return createElement('div', { className: 'row' }, text, ...trailing);
}

export function createDisclosure(summary, content) {
  return createElement(
    'details',
    {},
    createElement('summary', {}, summary),
    createElement('pre', {}, content),
  );
}

/** Leaves an unchanged list alone, so that polling keeps the focus, selection and open details. */
export function renderList(id, items, renderItem, emptyText) {
  const data = JSON.stringify(items);
  if (renderedData.get(id) === data) return;
  renderedData.set(id, data);
  const children = items.map(renderItem);
  if (items.length === 0 && emptyText) {
    children.push(createElement('div', { className: 'row muted' }, emptyText));
  }
  getElement(id).replaceChildren(...children);
}
