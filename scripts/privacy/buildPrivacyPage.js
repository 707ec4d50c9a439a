// Writes the privacy policy that Settings shows as a standalone page for the store listings.
const fs = require('node:fs');
const path = require('node:path');
const prettier = require('prettier');
const policy = require('../../src/assets/privacyPolicy.json');

const PAGE_PATH = path.join(__dirname, '../../docs/privacy-policy.html');
const LABEL_BY_PLATFORM = { ios: 'iPhone and iPad', android: 'Android' };

function escapeHtml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function buildSection({ title, text, textByPlatform = {} }) {
  const platformParagraphs = Object.entries(textByPlatform).map(
    ([platform, platformText]) =>
      `<p><strong>${LABEL_BY_PLATFORM[platform]}:</strong> ${escapeHtml(
        platformText,
      )}</p>`,
  );
  return [
    `<h2>${escapeHtml(title)}</h2>`,
    `<p>${escapeHtml(text)}</p>`,
    ...platformParagraphs,
  ].join('');
}

function buildPrivacyPage() {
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
          h1 { margin: 0 0 1rem; line-height: 1.2; }
          h2 { margin: 2rem 0 0; font-size: 1.15rem; }
          p { margin: 0.5rem 0 0; }
        </style>
      </head>
      <body>
        <h1>Pegboard privacy policy</h1>
        <p><strong>${escapeHtml(policy.summary)}</strong></p>
        ${policy.sections.map(buildSection).join('')}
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
