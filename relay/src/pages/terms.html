<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Terms of use · Forthright</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="stylesheet" href="pages.css" />
  </head>
  <body>
    <header>Forthright</header>
    <main>
      <h1>Terms of use</h1>
      <p class="summary">
        Forthright is a place to practice. It isn't legal or HR advice, and what you say in the real conversation is
        your decision. By using the app, you accept these terms.
      </p>

      <h2>Practice, not advice</h2>
      <p>
        The people in the built-in scenarios are fictional. They push back on purpose, and a real person may react
        differently. Scores describe one rehearsal. Don't use them to make decisions about anyone's job.
      </p>
      <p>
        In live practice, a language model writes the replies and the debrief, and it can be wrong or inappropriate. For
        discipline, dismissal, discrimination, health or safety, talk to HR or a qualified adviser first.
      </p>

      <h2>Free and Pro</h2>
      <p>
        For free, you get three scripted scenarios and five runs a week, Monday to Sunday. A run counts when you send
        your first line, and a retry is a run. Pro adds all ten scenarios, live practice, your own situations and
        unlimited runs.
      </p>

      <h2>Paying for Pro</h2>
      <ul>
        <li>Pro is billed monthly or yearly to your Apple or Google account, at the price shown before you buy.</li>
        <li>It renews automatically unless you cancel at least 24 hours before the period ends.</li>
        <li>
          A free trial, if the store offers you one, becomes a paid subscription unless you cancel at least 24 hours
          before it ends.
        </li>
        <li>
          To cancel, use <strong>Manage subscription</strong> in Settings. Removing the app or deleting your data
          doesn't cancel.
        </li>
        <li>Refunds follow the rules of the store that you bought from.</li>
      </ul>
      <p>When Pro ends, you can still read your history and your own situations.</p>

      <h2>Using live practice</h2>
      <p>
        Live practice needs a connection and may sometimes be unavailable. We limit how fast requests can be sent, so
        that it keeps working for everyone.
      </p>
      <p>
        Use it only through the app and only to rehearse. Don't use it to harass anyone or to break the law, and don't
        enter information that you have no right to share.
      </p>

      <h2>Your words and ours</h2>
      <p>
        What you write stays yours. You let us process it only to give you replies and debriefs, as the
        <a href="privacy">privacy page</a> describes. You're welcome to use the suggested lines in your own
        conversations. Don't resell or republish the scenarios.
      </p>

      <h2>Our responsibility</h2>
      <p>
        The app is provided as it is, with no promise about how a real conversation will go. As far as the law allows,
        we aren't liable for decisions that you make after using it, or for history lost with your phone. Nothing here
        takes away your rights as a consumer.
      </p>

      <h2>Changes and questions</h2>
      <p>
        If these terms change, the new version appears on this page. For questions, or to report a reply, write to the
        support contact on Forthright's page in the App Store or Google Play.
      </p>
    </main>
    <footer><a href="privacy">Privacy</a></footer>
  </body>
</html>
