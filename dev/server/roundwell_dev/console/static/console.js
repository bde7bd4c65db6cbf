import { renderAcceptanceCheck, renderSteps } from './acceptance-checks.js';
import { callDevApi } from './api.js';
import { getElement, renderList } from './dom.js';
import { renderPanels } from './panels.js';
import { openPhone, replaceCheckPhone } from './phone-window.js';

const POLL_INTERVAL_MS = 2000;
const STATUS_DURATION_MS = 5000;

let statusTimer;

function showStatus(text, className = '') {
  Object.assign(getElement('status'), { textContent: text, className });
  clearTimeout(statusTimer);
  statusTimer = setTimeout(() => getElement('status').replaceChildren(), STATUS_DURATION_MS);
}

function showError(error) {
  showStatus(error.message, 'failed');
}

function getOrganisationPath() {
  return `/organisations/${getElement('organisation').value}`;
}

/** A comma without a space after it is a decimal separator. */
function splitDoses(text) {
  return text.split(/,?\s+/).filter(Boolean);
}

async function refreshPanels() {
  if (!getElement('organisation').value) return;
  const path = getOrganisationPath();
  const [overview, messages, outage, mail] = await Promise.all(
    [path, `${path}/messages`, `${path}/outage`, '/mail'].map((url) => callDevApi('GET', url)),
  );
  if (path === getOrganisationPath()) renderPanels({ overview, messages, outage, mail }, actions);
}

async function refreshOrganisations() {
  const organisations = await callDevApi('GET', '/organisations');
  renderList('organisation', organisations, ({ id, title }) => new Option(title, id));
}

async function runAction(successText, path, body, method = 'POST') {
  try {
    await callDevApi(method, path, body);
    showStatus(successText);
    await refreshPanels();
  } catch (error) {
    showError(error);
  }
}

const actions = {
  approveCheck: ({ id }) =>
    runAction('The check is approved.', `/checks/${id}/decide`, { decision: 'approved' }),
  rejectCheck: ({ id }) =>
    runAction('The check is rejected.', `/checks/${id}/decide`, {
      decision: 'rejected',
      note: 'The prepared dose differs from the order.',
    }),
  ageCheck: ({ id }) => runAction('The check is 31 minutes older.', `/checks/${id}/age`),
  stopOrder: ({ id }) => runAction('The order is stopped.', `/orders/${id}/stop`),
  postAdvice: ({ patientId }) =>
    runAction('The advice is posted.', `/patients/${patientId}/advice`, {
      dosesMg: splitDoses(getElement('doses').value),
    }),
};

function sendOrder(event) {
  event.preventDefault();
  const patientId = getElement('patient').value;
  if (!patientId) return showStatus('This organisation has no patients.', 'failed');
  const { times, highRisk, ...fields } = Object.fromEntries(new FormData(event.target));
  return runAction('The order is sent.', `/patients/${patientId}/orders`, {
    ...fields,
    form: null,
    highRisk: Boolean(highRisk),
    schedule: times.match(/[^\s,]+/g),
  });
}

function setOutage({ target: { checked: isFailing } }) {
  const text = isFailing ? 'The providers now refuse every message.' : 'The providers are back.';
  return runAction(text, `${getOrganisationPath()}/outage`, { isFailing }, 'PUT');
}

async function startCheck(check) {
  // Before the first await, because a browser blocks a window that opens long after the click.
  replaceCheckPhone();
  const scenario = await callDevApi('POST', '/scenarios', { source: check.name });
  await refreshOrganisations();
  getElement('organisation').value = scenario.organisationId;
  renderSteps(scenario.title, check);
  await refreshPanels();
}

const handleRefresh = () => refreshPanels().catch(showError);
const handleCheckSelect = (check) => startCheck(check).catch(showError);

getElement('open-phone').onclick = openPhone;
getElement('organisation').onchange = handleRefresh;
getElement('patient').onchange = handleRefresh;
getElement('outage').onchange = setOutage;
getElement('order-form').onsubmit = sendOrder;

await refreshOrganisations();
await handleRefresh();
const acceptanceChecks = await callDevApi('GET', '/acceptance-checks');
renderList('acceptance-checks', acceptanceChecks, (check, index) =>
  renderAcceptanceCheck(check, index, handleCheckSelect),
);
setInterval(handleRefresh, POLL_INTERVAL_MS);
