:root {
  --background: #fff9d6;
  --surface: #ffffff;
  --text: #2e2219;
  --muted-text: #6b5b4d;
  --link: #a34f00;
  --notice: #ffe2b5;
  --border: #5b4636;
  --grass: #b9de8f;
  --grass-tile: #b0d885;
  --grass-blade: #86b95a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1d2530;
    --surface: #2a3544;
    --text: #f7f1e3;
    --muted-text: #b9c0c9;
    --link: #ffb25b;
    --notice: #4a3a26;
    --border: #8793a3;
    --grass: #5d8560;
    --grass-tile: #577f5b;
    --grass-blade: #7fa878;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
  text-align: center;
  word-break: auto-phrase;
}

header {
  padding: 0.625rem 1.25rem;
  background: var(--surface);
  font-size: 1.25rem;
  font-weight: 700;
}

.garden {
  width: 100%;
  height: clamp(9rem, 60vh - 11.5rem, 22rem);
}

main {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 0.5rem;
  width: min(100%, 26rem);
  margin-inline: auto;
  padding: 1.25rem;
}

h1 {
  font-size: clamp(1.25rem, 6.4vw, 1.625rem);
  line-height: 1.25;
}

h1,
p,
footer {
  text-wrap: balance;
}

p,
footer {
  color: var(--muted-text);
}

.notice {
  padding: 0.75rem 1rem;
  border-radius: 1rem;
  background: var(--notice);
  color: var(--text);
}

.notice code {
  display: block;
  overflow-wrap: anywhere;
  -webkit-user-select: all;
  user-select: all;
}

.actions {
  display: grid;
  gap: 0.75rem;
  margin-top: 0.75rem;
}

.button {
  padding: 0.75rem 1rem;
  border: 2px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  border-color: #ff8800;
  background: #ff8800;
  color: #2e2219;
}

a:active,
button:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.stores {
  margin-top: 1rem;
  font-size: 0.875rem;
}

.stores a {
  display: inline-block;
  padding: 0.625rem 0.875rem;
  color: var(--link);
  font-size: 1rem;
  font-weight: 700;
}

footer {
  padding: 0 1.25rem 1.25rem;
  font-size: 0.8125rem;
}
