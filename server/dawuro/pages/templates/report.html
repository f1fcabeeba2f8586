{% extends "base.html" %}
{% from "report_parts.html" import format_time, render_entry, render_media, render_status %}
{% set category = report.category | replace("_", " ") | capitalize %}
{% set cover = report.media[0] %}

{% block title %}{{ report.title }}{% endblock %}

{% block head %}
{# A search engine's copy would outlive a deleted report or a hidden name. #}
<meta name="robots" content="noindex">
<meta property="og:type" content="article">
<meta property="og:site_name" content="Dawuro">
<meta property="og:url" content="{{ report.share_url }}">
<meta property="og:title" content="{{ report.title }}">
<meta property="og:description" content="{{ category }} · {{ report.area_name }} · {{ report.status | replace('_', ' ') | capitalize }}">
{% if cover.thumb_url %}
<meta property="og:image" content="{{ public_base_url }}{{ cover.thumb_url }}">
{% endif %}
{% endblock %}

{% block styles %}{% include "report.css" %}{% endblock %}

{% block header %}<span class="caption">Report {{ report.report_number }}</span>{% endblock %}

{% block content %}
<div class="gallery">
{% for media in report.media %}
{{ render_media(media, loop.index, loop.length) }}
{% endfor %}
</div>
<p class="tags">{{ render_status(report.status) }} {{ category }}</p>
<h1>{{ report.title }}</h1>
<p><strong>{{ report.area_name }}</strong><br><span class="caption">{{ report.author_name }}<br>{{ format_time(report.created_at) }}</span></p>
{% if report.duplicate_of %}
<p class="notice">This was already reported: <a href="/r/{{ report.duplicate_of.report_number }}">{{ report.duplicate_of.title }}</a></p>
{% endif %}
{% if report.description %}
<p class="user-text">{{ report.description }}</p>
{% endif %}
<div class="card">
{% if report.confirm_count %}
<strong>{{ "{:,}".format(report.confirm_count) }} {{ "neighbour" if report.confirm_count == 1 else "neighbours" }} confirmed this</strong><br>
{% endif %}
Follow this report or add what you know in the app.
<a class="button" href="dawuro://reports/{{ report.id }}">Open in Dawuro</a>
</div>
{% if report.resolution_photo %}
<h2>{{ "Before and after" if cover.thumb_url else "After" }}</h2>
<div class="comparison">
{% if cover.thumb_url %}
<a href="{{ cover.remote_url }}"><img src="{{ cover.thumb_url }}" alt="" loading="lazy"><span>Before</span></a>
{% endif %}
<a href="{{ report.resolution_photo.remote_url }}"><img src="{{ report.resolution_photo.thumb_url }}" alt="" loading="lazy"><span>After</span></a>
</div>
{% endif %}
<h2>Activity</h2>
<ol>
<li><strong>{{ report.author_name }} reported this</strong><br><span class="caption">{{ format_time(report.created_at) }}</span></li>
{% if has_earlier_entries %}
<li><a href="dawuro://reports/{{ report.id }}">See earlier activity in the app</a></li>
{% endif %}
{% for entry in entries %}
{{ render_entry(entry, report.resolution_photo) }}
{% endfor %}
</ol>
<p class="caption">Posted by residents, for information and civic awareness only.</p>
{% endblock %}
