<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Dawuro message sink</title>
    <style>
      body { max-width: 680px; margin: 0 auto; padding: 32px 16px; background: #f8fafc; color: #0f172a; font: 15px/22px system-ui, sans-serif; }
      h1 { margin: 0; font-size: 28px; line-height: 34px; font-weight: 900; }
      h1 + p, time, summary { color: #475569; }
      a { color: inherit; font-weight: 700; }
      article { margin-top: 12px; padding: 16px; border: 1px solid #e2e8f0; border-radius: 12px; background: #fff; }
      article header { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; }
      h2 { margin: 12px 0 0; font-size: 16px; }
      time { margin-left: auto; font-size: 13px; }
      summary { margin-top: 8px; cursor: pointer; }
      iframe { width: 100%; height: 620px; margin-top: 8px; border: 0; }
      .channel { padding: 0 8px; border-radius: 4px; background: #ffb800; font-size: 12px; font-weight: 900; letter-spacing: 1px; text-transform: uppercase; }
      .text { margin: 8px 0 0; white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Message sink</h1>
    <p>What the development server has sent, newest first. <a href="/">Reload</a></p>
    {% for message in messages | reverse %}
    <article>
      <header>
        <span class="channel">{{ message.channel }}</span>
        <strong>{{ message.recipient }}</strong>
        <time>{{ message.received_at.strftime("%H:%M:%S GMT") }}</time>
      </header>
      {% if message.subject %}<h2>{{ message.subject }}</h2>{% endif %}
      <p class="text">{{ message.text | trim }}</p>
      {% if message.html %}
      <details>
        <summary>HTML version</summary>
        <iframe sandbox title="HTML version" srcdoc="{{ message.html }}"></iframe>
      </details>
      {% endif %}
    </article>
    {% else %}
    <article>No messages yet. Sign-in codes and alerts appear here.</article>
    {% endfor %}
  </body>
</html>
