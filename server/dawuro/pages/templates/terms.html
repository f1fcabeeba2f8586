{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<h1>Terms of use</h1>
<p>By creating an account or posting on Dawuro, you agree to these terms.</p>
<p class="notice warning">Dawuro is not an emergency service. If someone is in danger, call 112.</p>

<h2>What Dawuro is</h2>
<p>Dawuro lets residents of Ghana report everyday problems and follow them together. It is independent: it is not run by, endorsed by or linked to any government body. It provides no government service and does not promise that any authority will act.</p>
<p>All content is submitted by users, for information and civic awareness only. We do not check a report before it appears, so it may be wrong or out of date.</p>

<h2>Report responsibly</h2>
<p>Post only what you have seen, and stay safe while you record it. We do not tolerate:</p>
<ul>
<li>false or misleading reports;</li>
<li>abuse, threats, hate, or sexual or violent content;</li>
<li>accusations against a person, or their face, name, number or other personal details;</li>
<li>spam, adverts or political campaigning;</li>
<li>anything unlawful, or that you have no right to share.</li>
</ul>

<h2>Moderation</h2>
<p>You can flag a report or comment, and block the person who posted it. Moderators can hide content, mark duplicates and suspend an account that breaks these rules. A suspended person can still read reports, and download or delete their data.</p>

<h2>Your content and account</h2>
<p>What you post stays yours, and you are responsible for it. Until you delete it, you allow us to show it in the app, on shared pages and in alerts, and to offer your reports as open data without your name.</p>
<p>Keep your password and codes to yourself. You can <a href="/delete-account">delete your account</a> at any time. The <a href="/privacy">privacy policy</a> says what we keep.</p>

<h2>The service</h2>
<p>Dawuro is free, but your network may charge for data. It is provided as it is: it may be unavailable at times, and an alert may be late or may not arrive.</p>
{% include "operator_contact.html" %}
{% endblock %}
