from tests.factories import PHONE


def request_sign_in_code(client, phone=PHONE):
    return client.post("/auth/phone/request", json={"phone": phone})


def submit_sign_in_code(client, code, phone=PHONE):
    return client.post("/auth/phone/verify", json={"phone": phone, "code": code})


def build_wrong_code(code):
    return "111111" if code == "000000" else "000000"
