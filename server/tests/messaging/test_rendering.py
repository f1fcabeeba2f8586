from uuid import uuid4

import pytest
from hypothesis import given, settings, strategies

from dawuro.messaging.channels import Channel
from dawuro.messaging.content import Card, Link, MessageContent
from dawuro.messaging.rendering import render_message
from dawuro.messaging.sms import GSM7_CHARACTERS

URL = "https://dawuro.example/r/4821"


def render_title(channel, title):
    content = MessageContent(
        subject=title,
        heading=title,
        short_text=title,
        card=Card(title=title, caption=title),
        quote=title,
        link=Link(label="View report", url=URL),
    )
    return render_message(uuid4(), channel, "recipient", content)


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Ɛkwan no asɛe 🌊", "Ekwan no asee"),
        ("Ɔdɔ Street, Aŋlɔga", "Odo Street, Anloga"),
        ("Ama’s “gutter” – GH₵ 50…", 'Ama\'s "gutter" - GHC 50...'),
        ("Café at Kpandó [main road]", "Café at Kpando (main road)"),
        ("Line one\r\nline\ttwo", "Line one line two"),
    ],
)
def test_sms_is_transliterated(title, expected):
    assert render_title(Channel.SMS, title).text == f"{expected} {URL}"


@settings(derandomize=True, max_examples=50, deadline=None, database=None)
@given(strategies.text(max_size=60))
def test_sms_is_one_segment_that_ends_with_the_link(fragment):
    text = render_title(Channel.SMS, f"{fragment} flood " * 25).text

    assert len(text) <= 160
    assert set(text) <= GSM7_CHARACTERS
    assert text.endswith(f" {URL}")


def test_whatsapp_keeps_ghanaian_letters():
    assert render_title(Channel.WHATSAPP, "Ɛkwan no asɛe 🌊").text == f"Ɛkwan no asɛe 🌊\n{URL}"


def test_whatsapp_title_has_no_formatting_or_line_breaks():
    title_line, _ = render_title(Channel.WHATSAPP, "*a*\n_b_ ~c~ `d`").text.splitlines()

    assert set(title_line).isdisjoint("*_~`")


def test_html_email_escapes_markup():
    assert "<img" not in render_title(Channel.EMAIL, "<img src=x>").html


def test_text_email_keeps_markup_as_typed():
    assert "<b>Fish & chips</b>" in render_title(Channel.EMAIL, "<b>Fish & chips</b>").text
