{% extends "layout.html" %}
{% from "deletion-form.html" import render_form %}
{% block title %}Delete your account{% endblock %}
{% block summary %}Deleting your Dotory account erases your whole book. It cannot be undone.{% endblock %}
{% block content %}
<section>
  <h2>In the app</h2>
  <p>This works for all four ways of signing in, and takes effect at once.</p>
  <ol>
    <li>Open <strong>Settings</strong>. If you want a copy of your records, export them first.</li>
    <li>Tap <strong>Delete account</strong>.</li>
    <li>Type <strong>DELETE</strong> and confirm.</li>
  </ol>
</section>
<section>
  <h2>Without the app: ID and password</h2>
  {{ render_form("ID", "Password", "Type DELETE to confirm", "Delete my account", {
    "deleted": "Your account and everything in it have been deleted.",
    "invalid_credentials": "That ID or password is not right.",
    "validation_failed": "Check your ID: it has 4 to 20 letters, digits or underscores.",
    "rate_limited": "Too many tries. Wait 15 minutes, then try again.",
    "failed": "We couldn't confirm the deletion. Check your connection and try again.",
  }) }}
</section>
<section>
  <h2>Without the app: Kakao, Google or Apple</h2>
  <p>
    Write to <a href="mailto:{{ operator_email }}?subject=Delete%20my%20Dotory%20account">{{ operator_email }}</a>.
    You can also do this if you have forgotten your password.
    We don't know your name or email address, so tell us what only you would know:
  </p>
  <ul>
    <li>how you sign in: Kakao, Google, Apple, or your ID</li>
    <li>roughly when you joined</li>
    <li>the titles and dates of a few of your records, or districts you registered and when</li>
  </ul>
  <p>Never send a password. We reply once the account is deleted.</p>
</section>
<section>
  <h2>What is deleted</h2>
  <p>
    Your account, records, visited districts, unlocked entries and settings. Every device is signed out.
    Copies in our backups disappear as those backups expire.
  </p>
  <dl>
    <dt>Kakao</dt>
    <dd>We unlink Dotory from your Kakao account.</dd>
    <dt>Apple</dt>
    <dd>We ask Apple to end Dotory's access. If Dotory is still listed under Sign in with Apple in your Apple Account, you can remove it there.</dd>
    <dt>Google</dt>
    <dd>We keep no access to your Google Account. You can remove Dotory from its list of third-party connections.</dd>
  </dl>
  <p>For Kakao and Apple we keep the identifier needed for this until it succeeds, and for 30 days at most.</p>
</section>
{% endblock %}
