def test_config_lists_only_configured_channels(client, settings):
    settings.whatsapp_webhook_url = None

    assert client.get("/config").json()["channels"] == {
        "email": True,
        "sms": True,
        "whatsapp": False,
    }


def test_whatsapp_is_unavailable_without_an_sms_gateway(client, settings):
    settings.sms_webhook_url = None

    config = client.get("/config").json()

    assert (config["channels"]["whatsapp"], config["alertChannels"]["whatsapp"]) == (False, False)


def test_paid_alert_limit_of_zero_keeps_sms_for_codes(client, settings):
    settings.daily_paid_alert_limit = 0

    config = client.get("/config").json()

    assert (config["channels"]["sms"], config["alertChannels"]["sms"]) == (True, False)


def test_config_has_the_operator_contact(client, settings):
    settings.operator_email = "team@dawuro.example"

    assert client.get("/config").json()["operatorEmail"] == "team@dawuro.example"
