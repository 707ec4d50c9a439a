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
      h1 {
        margin: 0 0 1rem;
        line-height: 1.2;
      }
      h2 {
        margin: 2rem 0 0;
        font-size: 1.15rem;
      }
      p {
        margin: 0.5rem 0 0;
      }
    </style>
  </head>
  <body>
    <h1>Pegboard privacy policy</h1>
    <p>
      <strong
        >Pegboard has no account, no ads, no analytics and no server. It
        collects no data about you and sends none to its publisher.</strong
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
      Pegboard helps you pick from the apps you have. This happens on the
      device, and the list is never sent anywhere.
    </p>
    <p>
      <strong>iPhone and iPad:</strong> It checks whether some well-known apps
      are installed, and can’t see any others.
    </p>
    <p>
      <strong>Android:</strong> It reads the names and icons of your installed
      apps, and keeps copies of the icons in its cache.
    </p>
    <h2>Opening a tile</h2>
    <p>
      A tap passes the tile’s link, number or address to the app or website that
      opens it, whose own privacy policy then applies. Pegboard keeps no history
      of your taps, and downloads no icons or pages.
    </p>
    <h2>Your own backup</h2>
    <p>
      Backup is optional, and writes your layouts to a file. Pegboard doesn’t
      encrypt that file: it is protected by, and under the terms of, the storage
      provider you use.
    </p>
    <p>
      <strong>iPhone and iPad:</strong> The file is in your iCloud Drive. If two
      devices back up at the same time, the other version is kept beside it.
    </p>
    <p><strong>Android:</strong> The file is in a place that you pick.</p>
    <h2>Device backups and a new phone</h2>
    <p>
      Your layouts, those in Recently deleted, your settings, your trial or
      purchase and each widget’s layout are part of your device’s own backup and
      of a direct transfer to a new phone. You control these in your device’s
      settings.
    </p>
    <p>
      <strong>iPhone and iPad:</strong> That means iCloud Backup or a backup to
      a computer, if you use them.
    </p>
    <p>
      <strong>Android:</strong> This needs Android 9 or later, and Pegboard
      allows the system’s cloud backup only when it is end-to-end encrypted.
    </p>
    <h2>Your purchase</h2>
    <p>
      The store handles the purchase under its own privacy policy. When you open
      Pegboard, it asks the store whether you own it and, until you do, for the
      price. It keeps the answer and the transaction’s ID on your device, and
      never sees your name or payment details.
    </p>
    <p>
      <strong>iPhone and iPad:</strong> Once the trial has ended, a locked
      widget also asks the App Store whether you own Pegboard, even while the
      app is closed.
    </p>
    <p>
      <strong>Android:</strong> While you have a widget, Pegboard also asks
      Google Play about every three hours whether you own it, even while the app
      is closed, until a purchase is confirmed. Google’s billing software in the
      app can send Google diagnostics about these requests.
    </p>
    <h2>Deleting your data</h2>
    <p>
      A deleted layout stays in Recently deleted for 30 days, unless you remove
      it there sooner, and is erased when you next open Pegboard after that.
      Layouts that a restore replaced are kept for as long as you can undo it.
      Deleting the app removes its data from your device. Your backup files and
      your device backups stay until you delete them.
    </p>
    <h2>Questions and changes</h2>
    <p>
      The publisher’s contact details are on Pegboard’s page in the store. If
      this policy changes, the new text comes with the update that it applies
      to.
    </p>
  </body>
</html>
