{% extends "layout.html" %}
{% block title %}Privacy policy{% endblock %}
{% block summary %}Your book is yours alone. No other user can see it, and we never sell it or use it for ads.{% endblock %}
{% block content %}
<section>
  <h2>What we store, and why</h2>
  <dl>
    <dt>Your account</dt>
    <dd>Your ID with hashes of your password and recovery code, or the identifier that Kakao, Google or Apple gives us. For Apple, also an encrypted token that lets us end the link when you leave. We use these to sign you in.</dd>
    <dt>Your book</dt>
    <dd>Your records, the districts you have visited with the date of each first visit, and the entries you have unlocked. We keep them so that your book follows you to a new phone.</dd>
    <dt>Your settings</dt>
    <dd>Your location and notification choices, when you last checked your area, and your time zone, which decides when your day begins.</dd>
    <dt>Security data</dt>
    <dd>Your sign-in sessions, and IP addresses in hashed form, to slow down anyone guessing passwords.</dd>
  </dl>
  <p>We don't store your name, email address, phone number, contacts or advertising identifier.</p>
</section>
<section>
  <h2>Location</h2>
  <p>
    Location is optional, and is used only while the app is open. Your phone turns its position into a district name
    by itself, and sends us just that name and the date. Your coordinates are never stored or sent.
    You can turn off the daily check in Settings.
  </p>
</section>
<section>
  <h2>Ads</h2>
  <p>
    The banner is the same for everyone and comes from our own server. The request for it carries nothing about your
    account. If you tap it, the advertiser's site opens under its own privacy policy.
  </p>
</section>
<section>
  <h2>Other companies</h2>
  <p>
    If you sign in with Kakao, Google or Apple, that company knows that you use Dotory. It receives nothing from your book.
    The app has no analytics and no ad network.
  </p>
</section>
<section>
  <h2>How long we keep it</h2>
  <dl>
    <dt>Account, book and settings</dt>
    <dd>Until you delete them. Copies in our backups disappear as those backups expire.</dd>
    <dt>Sessions</dt>
    <dd>Until you sign out, or 90 days after the app last renewed them.</dd>
    <dt>Hashed IP addresses</dt>
    <dd>Up to a year after you sign in with a password from that address. Counts of attempts expire after 15 minutes.</dd>
    <dt>Kakao or Apple link</dt>
    <dd>After you delete your account, until the link is ended, and for 30 days at most.</dd>
  </dl>
</section>
<section>
  <h2>Your choices</h2>
  <p>
    You can view, edit, export and delete your records in the app, and
    <a href="/account-deletion?lang=en">delete your account</a> at any time.
    For any other request, write to {{ operator_name }} at <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
  </p>
</section>
{% endblock %}
