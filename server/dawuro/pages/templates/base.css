:root {
  --primary: #ffb800;
  --on-primary: #0f172a;
  --primary-soft: #fffbeb;
  --background: #f8fafc;
  --surface: #fff;
  --surface-muted: #f1f5f9;
  --border: #e2e8f0;
  --input-border: #94a3b8;
  --text: #0f172a;
  --text-secondary: #475569;
  --text-muted: #64748b;
  --info: #1d4ed8;
  --info-soft: #eff6ff;
  --warning: #92400e;
  --warning-soft: #fef3c7;
  --success: #047857;
  --success-soft: #ecfdf5;
  --danger: #b91c1c;
  --media-background: #000;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary-soft: #33290d;
    --background: #0b1120;
    --surface: #151e31;
    --surface-muted: #1e293b;
    --border: #2b3850;
    --input-border: #64748b;
    --text: #f1f5f9;
    --text-secondary: #cbd5e1;
    --text-muted: #94a3b8;
    --info: #93c5fd;
    --info-soft: #172b52;
    --warning: #fcd34d;
    --warning-soft: #3b2f0b;
    --success: #6ee7b7;
    --success-soft: #0b3328;
    --danger: #fca5a5;
  }
}
* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100vh;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--surface);
  color: var(--text-secondary);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px 0;
}
header svg {
  width: 32px;
}
header strong {
  margin-right: auto;
  font-size: 1.25rem;
  font-weight: 900;
}
main {
  flex: 1;
  padding-bottom: 32px;
}
h1,
h2,
strong,
label,
a {
  color: var(--text);
}
h1 {
  margin: 12px 0;
  font-size: 1.625rem;
  font-weight: 900;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h2 {
  margin: 32px 0 12px;
  padding-left: 10px;
  border-left: 3px solid var(--primary);
  font-size: 0.8125rem;
  font-weight: 900;
  letter-spacing: 1px;
  text-transform: uppercase;
}
p,
ul {
  margin: 12px 0;
}
ul {
  padding-left: 20px;
}
ul li {
  margin: 6px 0;
}
.caption,
footer {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.card {
  margin: 16px 0;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
}
.notice {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--surface-muted);
  font-weight: 600;
}
.info {
  background: var(--info-soft);
  color: var(--info);
}
.warning {
  background: var(--warning-soft);
  color: var(--warning);
}
.success {
  background: var(--success-soft);
  color: var(--success);
}
label {
  display: block;
  margin: 20px 0 8px;
  font-weight: 700;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 4px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}
input[aria-invalid='true'] {
  border: 2px solid var(--danger);
}
.field-error {
  margin: 6px 0;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}
.button {
  display: block;
  width: 100%;
  margin: 16px 0;
  padding: 15px;
  border: 1px solid transparent;
  border-radius: 4px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 900;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button.secondary {
  border-color: var(--input-border);
  background: none;
  color: var(--text);
}
.button.danger {
  background: var(--danger);
  color: var(--surface);
}
:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}
footer {
  padding: 8px 0;
  border-top: 1px solid var(--border);
  text-align: center;
  text-wrap: balance;
}
footer a {
  display: inline-block;
  padding: 14px 12px;
}
