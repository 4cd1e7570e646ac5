from enum import StrEnum


class Currency(StrEnum):
    JPY = "JPY"
    USD = "USD"
    EUR = "EUR"
    GBP = "GBP"
    AUD = "AUD"
    NZD = "NZD"
    CAD = "CAD"
    CHF = "CHF"
    SEK = "SEK"
    NOK = "NOK"
    DKK = "DKK"
    PLN = "PLN"
    CNY = "CNY"
    KRW = "KRW"
    TWD = "TWD"


MIN_PRICE_PER_KWH = 0.001
# Several times any household rate, but below a rate typed in cents or a monthly bill.
MAX_PRICE_PER_KWH = {
    Currency.JPY: 300,
    Currency.USD: 3,
    Currency.EUR: 3,
    Currency.GBP: 3,
    Currency.AUD: 3,
    Currency.NZD: 3,
    Currency.CAD: 3,
    Currency.CHF: 3,
    Currency.SEK: 20,
    Currency.NOK: 20,
    Currency.DKK: 20,
    Currency.PLN: 10,
    Currency.CNY: 10,
    Currency.KRW: 2000,
    Currency.TWD: 50,
}
