from datetime import timedelta

from dawuro.clock import get_current_time


def get_titles(response):
    return [item["title"] for item in response.raise_for_status().json()["items"]]


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)
