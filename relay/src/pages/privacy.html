<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Privacy · Forthright</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <header>Forthright</header>
    <main>
      <h1>Privacy</h1>
      <p class="summary">
        There is no account, and your history stays on your phone. Your words leave it only in live practice, only after
        you agree, and we don't keep them.
      </p>

      <h2>What stays on your phone</h2>
      <p>
        Your conversations, debriefs, scores, situations and settings are stored in the app and left out of phone
        backups. We can't see them, and we can't recover them if you lose your phone or remove the app.
      </p>
      <p>Scripted practice sends nothing. The app has no ads, analytics or crash reporting.</p>

      <h2>When you speak</h2>
      <p>Your phone turns your speech into text on the device. The app doesn't save or send audio.</p>

      <h2>What live practice sends</h2>
      <p>
        A language model writes the replies and the debrief in live practice. Before your first live conversation, the
        app names the company that runs the model and asks you. If you agree, each reply and each debrief sends this to
        our server:
      </p>
      <ul>
        <li>The conversation so far, with the stage and the rating of each line.</li>
        <li>The scenario, or your description of your own situation.</li>
        <li>A random install ID, which isn't linked to your name or your store account.</li>
      </ul>
      <p>
        Our server passes the conversation and the scenario to the model provider, returns the answer, and keeps no
        copy. The provider doesn't get your install ID or your IP address. Its own terms decide whether it keeps the
        text and for how long.
      </p>
      <p>
        When you describe a real situation, use a role or a made-up name, and leave out health details and anything
        confidential.
      </p>

      <h2>What our server keeps</h2>
      <p>
        To limit abuse, it counts requests under a hash of your install ID for one minute, and under a hash of your IP
        address for one hour. When a request fails, it logs the time and the kind of failure. That log holds none of
        your words, and no install ID or IP address.
      </p>

      <h2>Subscriptions</h2>
      <p>
        Apple or Google handles payment. The app asks the store whether you have Pro and remembers the answer on your
        phone. It never sees your payment details.
      </p>

      <h2>Your choices</h2>
      <ul>
        <li>Withdraw your agreement to live practice in Settings. Scripted practice keeps working.</li>
        <li>Delete a conversation by swiping it in History.</li>
        <li>
          Use <strong>Delete all data</strong> in Settings to erase your conversations, situations and preferences and
          get a new install ID. Your subscription stays.
        </li>
      </ul>

      <h2>Questions</h2>
      <p>Write to the support contact on Forthright's page in the App Store or Google Play.</p>
    </main>
    <footer><a href="terms">Terms of use</a></footer>
  </body>
</html>
