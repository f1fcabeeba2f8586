{% extends "base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>Privacy policy</h1>
<p class="notice success">We collect only what reporting and alerts need. Your data is not sold, and there are no adverts or trackers.</p>

<h2>What we keep</h2>
<ul>
<li><strong>Your account:</strong> your display name, your mobile number or email, and a scrambled form of your password.</li>
<li><strong>What you post:</strong> reports and comments, with their photos, videos, voice notes and location. We remove the hidden location and camera details from each file.</li>
<li><strong>What you do:</strong> the reports you confirm, follow or flag, the people you block, and any action that moderators take on your posts or account.</li>
<li><strong>Your alerts:</strong> your settings, the notifications we sent you, and your area if you choose one. We keep the centre of that area, not your GPS position.</li>
<li><strong>Your phones:</strong> for each phone you sign in on, a random ID, whether it is an Android or an iPhone, and when you signed in and last used it. We keep this until you sign out while online, or for 60 days after its last use.</li>
<li><strong>Sign-in codes:</strong> when a code is requested, we keep the number or email and the internet address in a scrambled form for about a day, to stop abuse.</li>
<li><strong>Limits:</strong> also to stop abuse, we count your reports, updates and flags for about a day, and wrong passwords for about an hour.</li>
</ul>
<p>Media and location are used only to give reports context. If you allow it, the app uses your position while it is open to show what is near you. We store a position only when you put it on a report.</p>

<h2>What other people see</h2>
<p>Reports and comments are public, with their media, their exact location and your display name. Anyone can open them in the app or through a link. Reports are also offered as open data, without names.</p>
<p>An anonymous report shows “Community member”, to moderators too. Its location, or a voice, can still identify you. Your number, email and area are never shown to other people.</p>

<h2>Who else handles it</h2>
<ul>
<li>Codes and alerts pass through our email, SMS and WhatsApp providers, who see your number or email and the message.</li>
<li>The map comes from Google on Android and from Apple on iPhone. They see which part of the map you look at, under their own privacy policies.</li>
</ul>
<p>Data is encrypted in transit between your phone and our server.</p>

<h2>Your choices</h2>
<ul>
<li><strong>See it.</strong> In the app, open Account, then Download my data.</li>
<li><strong>Change it.</strong> Edit your name, area and alerts, hide your name on a report, or delete a report or comment. A suspended account cannot change its name.</li>
<li><strong>Delete it.</strong> We keep your account until you use Delete my data, in the app or <a href="/delete-account">on this site</a>. Everything is hidden at once and erased after {{ purge_delay_days }} days, and it leaves our backups within 30. We cannot take back copies that other people have saved.</li>
</ul>
{% include "operator_contact.html" %}
{% endblock %}
