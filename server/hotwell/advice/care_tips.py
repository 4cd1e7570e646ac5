"""Proper-use tips and bath salt suggestions, which depend only on the date and the season."""

from datetime import date

from hotwell.advice.content import AdviceText
from hotwell.advice.region import Season
from hotwell.advice.schemas import RecommendationKind
from hotwell.localization import LocalizedText

_WEEKLY_TIPS = (
    AdviceText(
        RecommendationKind.PROPER_USE,
        LocalizedText("Rinse the bath filter", "浴槽のフィルターを洗いましょう"),
        LocalizedText(
            "Once a week, take the filter off the bath's inlet and brush it under the tap. A "
            "clean filter keeps filling and reheating quick.",
            "週に1回、循環口のフィルターを外して、ブラシで水洗いしてください。湯はりや追い"
            "だきが遅くなるのを防げます。",
        ),
    ),
    AdviceText(
        RecommendationKind.PROPER_USE,
        LocalizedText("Give the outdoor unit room", "ヒートポンプのまわりを空けましょう"),
        LocalizedText(
            "The heat pump takes its heat from the air. Clear away leaves, boxes and anything "
            "else that blocks the front or back.",
            "ヒートポンプは空気の熱でお湯を沸かします。前後をふさぐ落ち葉や物は取り除いてく"
            "ださい。",
        ),
    ),
    AdviceText(
        RecommendationKind.PROPER_USE,
        LocalizedText("Flush the bath pipes", "ふろ配管を洗浄しましょう"),
        LocalizedText(
            "About every six months, run a cleaner made for recirculating baths through the "
            "pipes, as the manual describes.",
            "半年に1回を目安に、取扱説明書の手順に沿って、循環式ふろ用の洗浄剤で配管を洗って"
            "ください。",
        ),
    ),
    AdviceText(
        RecommendationKind.PROPER_USE,
        LocalizedText("Test the water with your hand", "入る前に湯温を確かめましょう"),
        LocalizedText(
            "Feel the bath or shower before anyone gets in, above all a child or an older "
            "person. Keep clear of the inlet while the bath reheats.",
            "入浴やシャワーの前に、手で湯温を確かめてください。お子さまやご高齢の方は特に注"
            "意し、追いだき中は循環口から離れましょう。",
        ),
    ),
    AdviceText(
        RecommendationKind.PROPER_USE,
        LocalizedText("Drain the sediment", "タンクの汚れを排水しましょう"),
        LocalizedText(
            "Two or three times a year, let a little water out of the tank to clear what has "
            "settled. Follow the manual, as the water can be very hot.",
            "年に2〜3回、タンクの底にたまった汚れを排水してください。熱いお湯が出ることがあ"
            "るため、取扱説明書の手順に従いましょう。",
        ),
    ),
    AdviceText(
        RecommendationKind.PROPER_USE,
        LocalizedText("Look under the tank", "タンクの足元を点検しましょう"),
        LocalizedText(
            "Some water drains while the tank heats, which is normal. If the ground stays wet "
            "all day, contact support.",
            "沸き上げ中に排水が出るのは正常です。一日中ぬれたままのときは、サポートにご連絡"
            "ください。",
        ),
    ),
)
_FROST_TIP = AdviceText(
    RecommendationKind.PROPER_USE,
    LocalizedText("Protect the pipes from frost", "配管の凍結を防ぎましょう"),
    LocalizedText(
        "Leave the heater's power on in freezing weather. Never pour boiling water on a "
        "frozen pipe: let it thaw by itself.",
        "冷え込む日も、給湯機の電源は切らないでください。凍った配管には熱湯をかけず、"
        "自然に解けるのを待ちましょう。",
    ),
)
_BATH_SALT_TITLES = {
    Season.WINTER: LocalizedText(
        "Yuzu or ginger for cold evenings", "寒い夜には、ゆずやしょうがの香り"
    ),
    Season.SPRING: LocalizedText("Cherry blossom for spring", "春には、桜や若葉の香り"),
    Season.SUMMER: LocalizedText("Mint for warm nights", "暑い夜には、ミントの香り"),
    Season.AUTUMN: LocalizedText("Cypress for longer evenings", "秋の夜長には、ひのきの香り"),
}
_BATH_SALT_BODY = LocalizedText(
    "Choose a clear, neutral liquid or powder that dissolves fully and is labelled safe"
    " for recirculating baths. Avoid salt, sulphur, acid, alkali and milky types, which"
    " corrode or clog the pipes.",
    "透明で中性、溶け残りがなく、循環式のお風呂に使えると表示された液体や粉末を選び"
    "ましょう。塩分・硫黄・酸・アルカリを含むものや、にごり湯タイプは、"
    "配管を傷めたり詰まらせたりするため避けてください。",
)


def select_care_tips(local_date: date, season: Season) -> list[AdviceText]:
    """Return the proper-use tip of the week, the frost tip in winter, and a bath salt."""
    weekly_tip = _WEEKLY_TIPS[local_date.isocalendar().week % len(_WEEKLY_TIPS)]
    bath_salt = AdviceText(RecommendationKind.BATH_SALT, _BATH_SALT_TITLES[season], _BATH_SALT_BODY)
    return [weekly_tip, *([_FROST_TIP] if season is Season.WINTER else []), bath_salt]
