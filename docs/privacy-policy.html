<!DOCTYPE html>
<!-- Generated from src/assets/privacyPolicy.json by scripts/privacy/buildPrivacyPage.js. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Pegboard privacy policy</title>
    <style>
      body {
        max-width: 40rem;
        margin: 3rem auto;
        padding: 0 1.25rem;
        font: 1rem/1.6 system-ui, sans-serif;
      }
      h2 {
        margin: 2rem 0 0;
        font-size: 1.15rem;
      }
    </style>
  </head>
  <body>
    <h1>Pegboard privacy policy</h1>
    <p>
      <strong
        >Pegboard has no account, no ads, no analytics and no server. It
        collects no data about you, and its publisher receives none from
        it.</strong
      >
    </p>
    <h2>What stays on your device</h2>
    <p>
      Your layouts and everything in them, such as names, links, phone numbers
      and addresses, are stored on your device together with your settings and
      the state of your trial. Your widgets read them there. Errors are written
      only to the device’s own log. Pegboard asks for no access to your
      contacts, location, photos or calendar.
    </p>
    <h2>Installed apps</h2>
    <p>
      To help you pick apps, Pegboard reads the names and icons of your
      installed apps on Android, and checks whether a few well-known apps are
      installed on iOS. This happens on the device, and the result is never sent
      anywhere.
    </p>
    <h2>Opening a tile</h2>
    <p>
      A tap passes the tile’s link, number or address to the app or website that
      you chose, whose own privacy policy then applies. Pegboard keeps no
      history of your taps, and downloads no icons or pages.
    </p>
    <h2>Your own backup</h2>
    <p>
      Backup is optional. It writes one file with your layouts to your iCloud
      Drive on iOS, or to a place that you pick on Android. Pegboard doesn’t
      encrypt that file: it is protected by, and under the terms of, the storage
      provider you use.
    </p>
    <h2>Device backups and a new phone</h2>
    <p>
      Your layouts, your trial and each widget’s layout are part of your
      device’s own backup and of a direct transfer to a new phone. On iOS, that
      means iCloud Backup or a backup to a computer, if you use them. On
      Android, Pegboard allows the system’s cloud backup only when it is
      end-to-end encrypted, and takes part in neither on Android 8. You control
      these backups in your device’s settings.
    </p>
    <h2>Your purchase</h2>
    <p>
      The App Store or Google Play handles the purchase under its own privacy
      policy. Pegboard asks the store for the price and whether you own the app,
      and keeps the answer and the transaction’s ID on your device. It never
      sees your name or payment details.
    </p>
    <h2>Deleting your data</h2>
    <p>
      A deleted layout stays in Recently deleted for 30 days, unless you remove
      it there sooner. Deleting the app removes its data from your device. Your
      backup file and your device backups stay until you delete them.
    </p>
    <h2>Questions and changes</h2>
    <p>
      The publisher’s contact details are on Pegboard’s page in the App Store or
      Google Play. If this policy changes, the new text comes with the update
      that it applies to.
    </p>
  </body>
</html>
