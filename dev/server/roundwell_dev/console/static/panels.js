import {
  createButton,
  createDisclosure,
  createElement,
  createRow,
  getElement,
  renderList,
} from './dom.js';

const TOPIC_LABELS = { inr: 'INR', announcement: 'Announcement', push: 'Push', mail: 'Mail' };
const STATUS_LABELS = { queued: 'Queued', sent: 'Sent', failed: 'Failed' };

function formatInstant(instant) {
  return new Date(instant).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short' });
}

function renderCheck(check, actions) {
  return createRow(
    `${check.drug} for ${check.patientName}`,
    `Waits for ${check.checkerName} until ${formatInstant(check.expiresAt)}`,
    createElement(
      'div',
      { className: 'inline' },
      createButton('Approve', () => actions.approveCheck(check), 'button'),
      createButton('Reject', () => actions.rejectCheck(check)),
      createButton('Skip 31 minutes', () => actions.ageCheck(check)),
    ),
  );
}

function renderMeasurement(measurement, actions) {
  const { patientName, value, measuredAt, hasAdvice } = measurement;
  const postAdvice = () => actions.postAdvice(measurement);
  return createRow(
    `${patientName}: INR ${value.toFixed(1)}`,
    `${formatInstant(measuredAt)} · ${hasAdvice ? 'advised' : 'awaits advice'}`,
    hasAdvice
      ? createButton('Replace advice', postAdvice)
      : createButton('Post advice', postAdvice, 'button'),
  );
}

function renderOrder(order, actions) {
  const button = createButton('Stop', () => actions.stopOrder(order));
  button.ariaLabel = `Stop ${order.drug}`;
  const schedule = order.schedule.join(', ') || 'As needed';
  return createRow(`${order.drug} ${order.strength}`, schedule, button);
}

function renderDelivery({ topic, providerName, status, attemptCount, createdAt }) {
  return createRow(
    [TOPIC_LABELS[topic], providerName].filter(Boolean).join(' to '),
    formatInstant(createdAt) + (attemptCount > 1 ? ` · ${attemptCount} attempts` : ''),
    createElement('span', { className: `chip ${status}` }, STATUS_LABELS[status]),
  );
}

function renderMessage({ topic, providerName, body }) {
  const summary = `${TOPIC_LABELS[topic]} at ${providerName}`;
  return createDisclosure(summary, JSON.stringify(body, null, 2));
}

function renderMail({ recipient, subject, body, receivedAt }) {
  return createDisclosure(subject, `To ${recipient}, ${formatInstant(receivedAt)}\n\n${body}`);
}

export function renderPanels({ overview, messages, mail, outage }, actions) {
  renderList('patient', overview.patients, ({ id, name }) => new Option(name, id));
  const patientId = getElement('patient').value;
  const orders = overview.orders.filter((order) => order.patientId === patientId);

  renderList('orders', orders, (order) => renderOrder(order, actions), 'No active orders.');
  renderList(
    'checks',
    overview.checks,
    (check) => renderCheck(check, actions),
    'Request a double check in the app to answer it here.',
  );
  renderList(
    'measurements',
    overview.measurements,
    (measurement) => renderMeasurement(measurement, actions),
    'Send an INR from the app to advise on it here.',
  );
  renderList('deliveries', overview.deliveries, renderDelivery, 'Nothing has been sent yet.');
  renderList('messages', messages, renderMessage, 'INR values and shared announcements show here.');
  renderList('mail', mail, renderMail, 'Account requests show here.');
  getElement('outage').checked = outage.isFailing;
}
