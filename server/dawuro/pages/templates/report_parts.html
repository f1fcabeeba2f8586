{% set TONE_BY_STATUS = {
  "open": "info",
  "acknowledged_by_community": "warning",
  "resolved": "success",
  "duplicate": "neutral",
} %}
{% set ICON_PATH_BY_STATUS = {
  "open": "M8 2a6 6 0 1 0 .01 0M8 7a1 1 0 1 0 .01 0",
  "acknowledged_by_community": "M8 3a2 2 0 1 0 .01 0M4 13q4-6 8 0zM2 7h.01M14 7h.01",
  "resolved": "M2 9l4 4 8-9",
  "duplicate": "M6 5h8v9H6zM2 11V2h8",
} %}
{% set MAX_ENTRY_TEXT_LENGTH = 200 %}

{% macro format_time(time) -%}
{{ time.day }} {{ time.strftime("%b %Y, %H:%M") }} GMT
{%- endmacro %}

{% macro format_duration(duration_s) -%}
{% set seconds = duration_s | int %}
{{- "%d:%02d" | format(seconds // 60, seconds % 60) }}
{%- endmacro %}

{% macro render_status(status) -%}
<span class="badge {{ TONE_BY_STATUS[status] }}"><svg viewBox="0 0 16 16" aria-hidden="true"><path d="{{ ICON_PATH_BY_STATUS[status] }}"/></svg>{{ status | replace("_", " ") | capitalize }}</span>
{%- endmacro %}

{# Recordings download only when played, and further photos are thumbnails until tapped. #}
{% macro render_media(media, position, count) -%}
{% if media.kind == "video" %}
<video src="{{ media.remote_url }}" poster="{{ media.thumb_url }}" controls playsinline preload="none"></video>
{% elif media.kind == "audio" %}
<p class="voice-note"><strong>Voice note · {{ format_duration(media.duration_s) }}</strong><audio src="{{ media.remote_url }}" controls preload="none"></audio></p>
{% else %}
<a href="{{ media.remote_url }}"><img src="{{ media.remote_url if position == 1 else media.thumb_url }}" alt="Photo {{ position }} of {{ count }}"></a>
{% endif %}
{%- endmacro %}

{% macro describe_status_change(entry) -%}
{% if entry.new_status == "hidden" %}
Hidden by moderators
{%- elif entry.previous_status in ("hidden", "duplicate") %}
Report restored
{%- elif entry.new_status == "duplicate" %}
Marked as a duplicate
{%- elif entry.new_status == "acknowledged_by_community" %}
Acknowledged by community
{%- elif entry.new_status == "resolved" %}
Marked resolved by {{ "the reporter" if entry.is_by_reporter else "a moderator" }}
{%- else %}
Reopened by the reporter
{%- endif %}
{%- endmacro %}

{% macro render_entry(entry, resolution_photo) -%}
{% if entry.new_status %}
<li class="status-change {{ entry.new_status }}"><strong>{{ describe_status_change(entry) }}</strong>
{% else %}
<li><strong>{{ entry.author_name }}</strong>
{% if entry.is_by_reporter %}
<span class="badge info">Reporter</span>
{% endif %}
{% endif %}
{% if entry.kind == "progress" %}
<span class="badge neutral">Progress</span>
{% endif %}
<br><span class="caption">{{ format_time(entry.created_at) }}</span>
{% if entry.text %}
<p class="user-text">{{ entry.text | truncate(MAX_ENTRY_TEXT_LENGTH, end="…") }}</p>
{% endif %}
{% if entry.media and entry.media != resolution_photo %}
<p><a href="{{ entry.media.remote_url }}"><img src="{{ entry.media.thumb_url }}" alt="Photo with this update" loading="lazy"></a></p>
{% endif %}
</li>
{%- endmacro %}
