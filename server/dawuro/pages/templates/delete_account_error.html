{% if error %}
<p class="field-error" id="error" role="alert">
{% if error.code == "validation_failed" %}
Enter a Ghana mobile number, like 024&nbsp;123&nbsp;4567, or an email address.
{% elif error.code == "invalid_code" %}
That code is wrong or has expired.
{% elif error.code == "code_locked" %}
Too many wrong codes. Ask for a new one in {{ (error.retry_after_s / 60) | round(method="ceil") | int }} min.
{% elif error.code == "code_resend_too_soon" %}
A code was requested just now. Wait a minute before you ask for another.
{% elif error.code == "code_limit_reached" %}
{% set hour_count = (error.retry_after_s / 3600) | round(method="ceil") | int %}
Too many codes have been sent. Try again in {{ hour_count }} {{ "hour" if hour_count == 1 else "hours" }}.
{% elif error.code == "channel_unavailable" %}
We cannot send a code this way at the moment. You can still delete your data in the app, under Account.
{% endif %}
</p>
{% endif %}
