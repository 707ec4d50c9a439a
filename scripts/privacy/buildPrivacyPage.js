// Writes the privacy policy that Settings shows as a standalone page for the store listings.
const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');
const policy = require('../../src/assets/privacyPolicy.json');

const PAGE_PATH = path.join(__dirname, '../../docs/privacy-policy.html');

function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function buildPrivacyPage() {
  const sections = policy.sections.map(
    ({ title, text }) =>
      `<h2>${escapeHtml(title)}</h2><p>${escapeHtml(text)}</p>`,
  );
  const html = `<!DOCTYPE html>
    <!-- Generated from src/assets/privacyPolicy.json by scripts/privacy/buildPrivacyPage.js. -->
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>Pegboard privacy policy</title>
        <style>
          body { max-width: 40rem; margin: 3rem auto; padding: 0 1.25rem; font: 1rem/1.6 system-ui, sans-serif; }
          h2 { margin: 2rem 0 0; font-size: 1.15rem; }
        </style>
      </head>
      <body>
        <h1>Pegboard privacy policy</h1>
        <p><strong>${escapeHtml(policy.summary)}</strong></p>
        ${sections.join('')}
      </body>
    </html>`;
  return prettier.format(html, {
    ...prettier.resolveConfig.sync(PAGE_PATH),
    parser: 'html',
  });
}

if (require.main === module) {
  fs.writeFileSync(PAGE_PATH, buildPrivacyPage());
}

module.exports = { buildPrivacyPage, PAGE_PATH };
