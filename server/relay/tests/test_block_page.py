import pytest
from django.test import Client

from relay.blocks import build_block_url, is_blocked
from tests.support import create_client, deliver_mail, get_states, get_text, post_mail

pytestmark = pytest.mark.django_db


@pytest.fixture
def browser():
    return Client(enforce_csrf_checks=True)


@pytest.fixture
def url():
    return build_block_url("ana@example.com", "bo@example.com", "en")


@pytest.fixture
def message(client, smtp):
    post_mail(client)
    deliver_mail()
    return smtp.messages[0]


def get_unsubscribe_url(message):
    return message["List-Unsubscribe"].strip("<> ")


def test_unsubscribe_header_blocks_with_one_click(browser, message):
    browser.post(get_unsubscribe_url(message), {"List-Unsubscribe": "One-Click"})

    assert is_blocked("ana@example.com", "bo@example.com")


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_footer_has_the_block_link(message, subtype):
    assert get_unsubscribe_url(message) in get_text(message, subtype)


def test_get_changes_nothing(browser, url):
    response = browser.get(f"{url}&action=block")

    assert "Block this sender?" in response.text
    assert not is_blocked("ana@example.com", "bo@example.com")


def test_blocked_recipient_fails_with_that_reason(client, smtp, browser, url):
    post_mail(client, to=["bo@example.com", "cy@example.com"])
    browser.post(url, {"action": "block"})

    deliver_mail()

    assert get_states(client) == [("failed", "blocked"), ("sent", None)]
    assert [message["To"] for message in smtp.messages] == ["cy@example.com"]


def test_block_applies_to_one_sender(browser, url):
    browser.post(url, {"action": "block"})

    assert not is_blocked("cy@example.com", "bo@example.com")


def test_block_outlives_the_senders_account(client, browser, url):
    browser.post(url, {"action": "block"})
    client.delete("/account")
    recreated_client = create_client("ana@example.com")

    post_mail(recreated_client)
    deliver_mail()

    assert get_states(recreated_client) == [("failed", "blocked")]


def test_page_offers_to_unblock_a_blocked_sender(browser, url):
    assert 'value="unblock"' in browser.post(url, {"action": "block"}).text


def test_same_link_unblocks(browser, url):
    browser.post(url, {"action": "block"})

    response = browser.post(url, {"action": "unblock"})

    assert "This sender is unblocked" in response.text
    assert not is_blocked("ana@example.com", "bo@example.com")


def test_page_is_in_the_language_of_the_mail(browser):
    response = browser.get(build_block_url("ana@example.com", "bo@example.com", "fr"))

    assert "Bloquer cet expéditeur" in response.text


def test_altered_link_changes_nothing(browser, url):
    response = browser.post(url[:-4], {"action": "block"})

    assert response.status_code == 404
    assert not is_blocked("ana@example.com", "bo@example.com")


def test_invalid_link_is_explained_in_the_browsers_language(browser):
    response = browser.get("/block", headers={"Accept-Language": "fr-CA"})

    assert "Ce lien ne fonctionne pas" in response.text


@pytest.mark.parametrize(
    ("sender", "recipient"),
    [("ana+2@example.com", "bo@example.com"), ("ana@example.com", "bo+2@example.com")],
)
def test_subaddress_does_not_bypass_a_block(browser, url, sender, recipient):
    browser.post(url, {"action": "block"})

    assert is_blocked(sender, recipient)
