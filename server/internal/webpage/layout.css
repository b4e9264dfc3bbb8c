:root {
  color-scheme: light dark;
  --primary: #007b8e;
  --on-primary: #ffffff;
  --header: #007b8e;
  --primary-text: #006b7c;
  --primary-container: #e8f6f8;
  --background: #f5f7fa;
  --surface: #ffffff;
  --border: #e2e8f0;
  --text: #12262b;
  --text-secondary: #566970;
  --success: #14733f;
  --success-container: #e3f5ea;
  --warning: #925400;
  --warning-container: #fff2db;
  --error: #b42318;
  --error-container: #fdecea;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --primary: #66d9e8;
    --on-primary: #06262b;
    --header: #0b4650;
    --primary-text: #66d9e8;
    --primary-container: #233436;
    --background: #121212;
    --surface: #1d2229;
    --border: #2f3740;
    --text: #f2f6f7;
    --text-secondary: #a3b1b7;
    --success: #6fd79a;
    --success-container: #16301f;
    --warning: #f5be63;
    --warning-container: #382a10;
    --error: #ff8f87;
    --error-container: #3b1c1a;
  }
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 Figtree, system-ui, sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
ul {
  margin: 0;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.125rem;
}
ul {
  padding-left: 20px;
}
a {
  color: var(--primary-text);
}
img {
  max-width: 100%;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 720px;
  margin: 0 auto;
  padding: 16px;
}
.page-header {
  padding: 8px 0 12px;
  border-bottom-right-radius: 48px;
  background: var(--header);
  color: #ffffff;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 700;
}
.brand-check {
  fill: none;
  stroke: var(--header);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.chip,
.notice {
  background: var(--primary-container);
  color: var(--primary-text);
}
.chip {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 20px;
  font-size: 0.75rem;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
}
.success {
  background: var(--success-container);
  color: var(--success);
}
.warning {
  background: var(--warning-container);
  color: var(--warning);
}
.error {
  background: var(--error-container);
  color: var(--error);
}
label {
  font-weight: 600;
}
input,
.button {
  min-height: 52px;
  padding: 12px 16px;
  border-radius: 12px;
  font: inherit;
}
input {
  border: 1px solid var(--text-secondary);
  background: var(--surface);
  color: inherit;
}
input[aria-invalid='true'] {
  border-color: var(--error);
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button.tonal {
  background: var(--primary-container);
  color: var(--primary-text);
}
.button.destructive {
  background: var(--error);
}
@media print {
  .page-header {
    background: none;
    color: var(--text);
  }
  .button {
    display: none;
  }
}
