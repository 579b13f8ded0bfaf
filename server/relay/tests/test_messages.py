import pytest

from tests.support import MAP_URL, deliver_mail, get_text, post_mail


@pytest.fixture
def relay_mail(client, smtp):
    def post_and_receive(**fields):
        post_mail(client, **fields)
        deliver_mail()
        return smtp.messages[0]

    return post_and_receive


def test_each_recipient_sees_only_their_own_address(relay_mail, smtp):
    relay_mail(to=["bo@example.com", "cy@example.com"])

    assert sorted(message["To"] for message in smtp.messages) == [
        "bo@example.com",
        "cy@example.com",
    ]


def test_message_is_from_the_servers_address(relay_mail):
    assert relay_mail()["From"] == "Wayflare <alerts@wayflare.example>"


def test_replies_go_to_the_sender(relay_mail):
    assert relay_mail()["Reply-To"] == "ana@example.com"


@pytest.mark.parametrize("subtype", ["plain", "html"])
@pytest.mark.parametrize(
    ("language", "expected_footer"),
    [("en", "Sent by ana@example.com with"), ("fr", "Envoyé par ana@example.com avec")],
)
def test_footer_names_the_sender(relay_mail, subtype, language, expected_footer):
    assert expected_footer in get_text(relay_mail(language=language), subtype)


@pytest.mark.parametrize(
    "body",
    ["  <b>I'm</b> {{ sender }} & co\n.\nFrom here", "النجدة 🆘", "é" * 20_000],
    ids=["markup", "arabic", "long line"],
)
def test_text_part_holds_the_exact_body(relay_mail, body):
    assert get_text(relay_mail(body=body)).startswith(f"{body}\n\n--\n")


def test_unicode_line_separators_become_line_breaks(relay_mail):
    message = relay_mail(body="I need help.\u2028" * 100)

    assert get_text(message).startswith("I need help.\n" * 100)


@pytest.mark.parametrize(
    "subject", ["TEST \u2013 Aide 🆘", "Alerte d'Élodie. " * 25 + "Aide"], ids=["short", "long"]
)
def test_subject_is_preserved(relay_mail, subject):
    # Python's parser keeps the space of a fold that directly follows the header's name.
    assert relay_mail(subject=subject)["Subject"].lstrip() == subject


def test_encoded_word_in_the_subject_stays_text(relay_mail):
    assert relay_mail(subject="=?utf-8?q?SOS?=")["Subject"] == "=\u2060?utf-8?q?SOS?="


def test_html_in_subject_and_body_stays_text(relay_mail):
    html = get_text(relay_mail(subject="<i>SOS</i>", body="<script>x</script>\nnow"), "html")

    assert "&lt;script&gt;x&lt;/script&gt;<br>now" in html
    assert "<i>" not in html


def test_map_link_is_an_anchor_and_a_button(relay_mail):
    html = get_text(relay_mail(body=f"Last known location: {MAP_URL} (2 min ago)"), "html")

    assert html.count(f'href="{MAP_URL}"') == 2
    assert "Open the map" in html


def test_other_links_are_not_anchors(relay_mail):
    html = get_text(relay_mail(body="https://example.com/login"), "html")

    assert 'href="https://example.com' not in html
    assert "Open the map" not in html
