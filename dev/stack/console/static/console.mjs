const REFRESH_INTERVAL_MS = 2000;

/** Each control is `[label, method, path, body]`. */
const CONTROLS = {
  'driver-controls': [
    ['Automatic', 'PUT', '/drivers/fleet/mode', { automatic: true }],
    ['Manual', 'PUT', '/drivers/fleet/mode', { automatic: false }],
    ['All online', 'PUT', '/drivers/fleet/online', { online: true }],
    ['All offline', 'PUT', '/drivers/fleet/online', { online: false }],
  ],
  'payment-controls': [
    ['Fail next payment', 'POST', '/payments/faults', { operation: 'create', kind: 'fail' }],
    ['Lose next reply', 'POST', '/payments/faults', { operation: 'create', kind: 'drop_reply' }],
    ['Refuse next capture', 'POST', '/payments/faults', { operation: 'capture', kind: 'refuse' }],
    ['Clear faults', 'DELETE', '/payments/faults'],
    ['Expire holds', 'POST', '/payments/expire-holds'],
    ['Hold webhooks', 'PUT', '/payments/webhooks', { hold: true }],
    ['Deliver held webhooks', 'POST', '/payments/webhooks/deliver'],
    ['Stop holding', 'PUT', '/payments/webhooks', { hold: false }],
  ],
  'clock-controls': [
    ['+1 min', 'POST', '/clock/advance', { seconds: 60 }],
    ['+10 min', 'POST', '/clock/advance', { seconds: 600 }],
    ['+1 day', 'POST', '/clock/advance', { seconds: 86_400 }],
    ['Reset clock', 'POST', '/clock/reset'],
    ['Run periodic tasks', 'POST', '/tasks/run'],
  ],
  'fault-controls': [
    ['Stop API', 'POST', '/api/stop'],
    ['Start API', 'POST', '/api/start'],
    ['Fail routing', 'POST', '/routing/faults', { failing: true }],
    ['Restore routing', 'POST', '/routing/faults', {}],
  ],
};

function listOrderControls({ order, paused, online }) {
  const path = `/drivers/orders/${order.id}`;
  return [
    ['Next status', 'POST', `${path}/advance`, {}],
    ['Drive 500 m', 'POST', `${path}/step`, { meters: 500 }],
    paused ? ['Resume', 'POST', `${path}/resume`] : ['Pause positions', 'POST', `${path}/pause`],
    online ? ['Go offline', 'POST', `${path}/offline`] : ['Go online', 'POST', `${path}/online`],
    ['Reply', 'POST', `${path}/messages`, { body: 'I am on my way.' }],
    ['Withdraw', 'POST', `${path}/withdraw`],
  ];
}

async function sendRequest(method, path, body) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  const reply = await response.json().catch(() => ({}));
  if (!response.ok) throw new Error(reply.message ?? `${path} answered ${response.status}`);
  return reply;
}

function createElement(tagName, children, className = '') {
  const element = Object.assign(document.createElement(tagName), { className });
  element.append(...[children].flat());
  return element;
}

function createButton([label, ...request]) {
  const button = createElement('button', label);
  button.addEventListener('click', async () => {
    showResult(`${label}…`);
    try {
      await sendRequest(...request);
      showResult(`${label}: done`);
    } catch (error) {
      showResult(`${label}: ${error.message}`, 'failed');
    }
    await refreshState();
  });
  return button;
}

function createRow(title, detail, controls = []) {
  const buttons = createElement('div', controls.map(createButton), 'buttons');
  const cells = [title, createElement('small', detail), ...(controls.length > 0 ? [buttons] : [])];
  return createElement('div', cells, 'row');
}

/** Leaves an unchanged list alone, so that a selection or a click in it survives. */
function showContent(id, children) {
  const container = document.getElementById(id);
  const content = createElement('div', children);
  if (content.innerHTML !== container.innerHTML) container.replaceChildren(...content.childNodes);
}

function showResult(text, className) {
  showContent('result', createElement('span', text, className));
}

async function refreshMessages() {
  const { items } = await sendRequest('GET', '/sms');
  const rows = items.map(({ phone, code, text }) =>
    createRow(createElement('span', [`${phone} `, createElement('code', code ?? '')]), text),
  );
  showContent('messages', rows);
}

async function refreshDrivers() {
  const { automatic, drivers } = await sendRequest('GET', '/drivers/fleet');
  showContent('driver-mode', automatic ? 'Drivers work by themselves.' : 'Drivers wait for you.');
  const rows = drivers.map((driver) => {
    const idleStatus = driver.online ? 'idle' : 'offline';
    const detail = `${driver.vehicleCode} · ${driver.busy ? driver.order.status : idleStatus}`;
    return createRow(driver.fullName, detail, driver.busy ? listOrderControls(driver) : []);
  });
  showContent('drivers', rows);
}

async function refreshOffers() {
  const { items } = await sendRequest('GET', '/drivers/offers');
  const rows = items.map(({ id }) =>
    createRow('Order', id, [['Accept', 'POST', `/drivers/orders/${id}/accept`, {}]]),
  );
  showContent('offers', rows);
}

async function refreshClock() {
  const { now, offsetSeconds } = await sendRequest('GET', '/clock');
  const time = new Date(now).toLocaleString('en-GB', { timeZone: 'Asia/Riyadh' });
  showContent('clock', `${time} in Riyadh, ${offsetSeconds} s ahead`);
}

/** One part fails while the API is stopped; the others still refresh. */
function refreshState() {
  return Promise.allSettled([refreshMessages(), refreshDrivers(), refreshOffers(), refreshClock()]);
}

for (const [id, controls] of Object.entries(CONTROLS)) showContent(id, controls.map(createButton));

const { logins, cards } = await sendRequest('GET', '/samples');
showContent(
  'logins',
  logins.map((login) => createRow(createElement('code', login.phone), login.full_name)),
);
showContent(
  'cards',
  cards.map((card) => createRow(createElement('code', card.number), card.outcome)),
);

await refreshState();
setInterval(refreshState, REFRESH_INTERVAL_MS);
