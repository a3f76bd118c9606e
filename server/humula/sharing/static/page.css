:root {
  --primary: #bc4008;
  --primary-tint: #fff1eb;
  --background: #fffbf7;
  --surface: #fff;
  --muted: #f1ede8;
  --border: #e7e2dc;
  --text: #211f1c;
  --text-secondary: #66615b;
  --success: #007f5f;
  --success-tint: #e4f8ec;
  --warning: #8a6100;
  --warning-tint: #fff5d9;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 30rem;
  margin-inline: auto;
  padding: 0 1rem 2rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 'IBM Plex Sans Arabic',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-block: 0.75rem;
}
main {
  display: grid;
  gap: 0.75rem;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.0625rem;
}

.brand {
  color: var(--primary);
  font-size: 1.5rem;
  font-weight: 700;
}
.language {
  padding: 0.625rem 1rem;
  border-radius: 2rem;
  background: var(--muted);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.footer {
  text-align: center;
}

.hero {
  display: grid;
  justify-items: center;
  padding: 1.25rem 1rem 1.5rem;
  border-radius: 1.75rem;
  background: var(--primary-tint);
  text-align: center;
}
.hero.ended {
  gap: 0.25rem;
  padding-block: 3rem;
  background: var(--muted);
}
.hero.delivered {
  background: var(--success-tint);
}
.vehicle {
  width: 10rem;
  height: 6rem;
  margin-block: 0.5rem;
}
[dir='rtl'] .vehicle {
  scale: -1 1;
}

.estimate {
  color: var(--primary);
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.2;
}
.estimate b {
  font-size: 3rem;
}

.chip {
  display: inline-block;
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  background: var(--success-tint);
  color: var(--success);
  font-size: 0.8125rem;
  font-weight: 600;
}
.chip.live {
  background: var(--surface);
}
.chip.live::before {
  content: '';
  display: inline-block;
  width: 0.5rem;
  height: 0.5rem;
  margin-inline-end: 0.375rem;
  border-radius: 50%;
  background: currentcolor;
}

.notice {
  padding: 0.75rem 1rem;
  border-radius: 1rem;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.875rem;
  font-weight: 600;
}
#offline {
  margin-bottom: 0.75rem;
}

.card {
  padding: 1rem;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
}
.driver {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}
.driver .chip {
  margin-top: 0.375rem;
}

.plate {
  display: grid;
  flex: none;
  grid-template-columns: auto auto;
  gap: 1px;
  overflow: hidden;
  border: 1.5px solid var(--text);
  border-radius: 0.5rem;
  background: var(--text);
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
  white-space: nowrap;
}
.plate span {
  padding: 0.0625rem 0.5rem;
  background: var(--surface);
}
.plate span:only-child {
  grid-column: span 2;
}

.steps {
  list-style: none;
}
.steps li {
  position: relative;
  padding-block: 0.375rem;
  padding-inline-start: 1.75rem;
  color: var(--text-secondary);
}
.steps li::before,
.steps li:not(:last-child)::after {
  content: '';
  position: absolute;
  background: var(--border);
}
.steps li::before {
  z-index: 1;
  inset-inline-start: 0;
  top: 0.75rem;
  width: 0.75rem;
  height: 0.75rem;
  border-radius: 50%;
}
.steps li:not(:last-child)::after {
  inset-inline-start: 0.3125rem;
  top: 1.125rem;
  width: 0.125rem;
  height: 100%;
}
.steps li.done::before,
.steps li.done:not(:last-child)::after {
  background: var(--success);
}
.steps li[aria-current] {
  color: var(--text);
  font-weight: 700;
}
.steps li[aria-current]::before {
  background: var(--primary);
  box-shadow: 0 0 0 0.25rem var(--primary-tint);
}
