:root {
  color-scheme: light dark;
  --background: #f6eee4;
  --card: #fdfaf6;
  --text: #1f1c18;
  --secondary-text: #5c554c;
  --accent: #0058cc;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #26231f;
    --card: #343029;
    --text: #f6f1ea;
    --secondary-text: #c4bcb1;
    --accent: #6cb4ff;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 28px 20px 36px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header {
  color: var(--secondary-text);
  font-weight: 600;
}

h1 {
  margin: 4px 0 20px;
  font-size: 2.125rem;
  line-height: 1.15;
}

h2 {
  margin: 28px 0 8px;
  font-size: 1.25rem;
  line-height: 1.25;
}

p,
ul {
  margin: 0 0 12px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

a {
  color: var(--accent);
}

.summary {
  padding: 16px 20px;
  border-radius: 18px;
  background: var(--card);
}

footer a {
  display: inline-block;
  padding: 12px 0;
  font-weight: 600;
}
