{% extends "base.html" %}

{% block title %}Page not found{% endblock %}

{% block styles %}
main {
  display: grid;
  place-content: center;
  justify-items: center;
  text-align: center;
}
main h1 {
  margin-bottom: 0;
}
main svg {
  margin: 16px 0;
  width: 96px;
  padding: 24px;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--text);
}
{% endblock %}

{% block content %}
<svg aria-hidden="true" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round"><path d="M12 22c-3-4-7-8-7-13a7 7 0 0 1 14 0c0 5-4 9-7 13zM10 7l4 4M14 7l-4 4" stroke-linejoin="round"/></svg>
{% block message %}
<h1>We cannot find this page</h1>
<p>The link may be mistyped or incomplete. Check it, or ask the sender for it again.</p>
{% endblock %}
{% block action %}
<a class="button" href="dawuro://">Open Dawuro</a>
{% endblock %}
{% endblock %}
