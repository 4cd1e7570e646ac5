from hotwell.advice.content import AdviceText
from hotwell.advice.schemas import RecommendationKind
from hotwell.localization import LocalizedText

NIGHT_USE = AdviceText(
    RecommendationKind.SAVING,
    LocalizedText("Check for a dripping tap", "水漏れがないか確認しましょう"),
    LocalizedText(
        "Hot water kept running between 01:00 and 05:00 on {count} of your last {day_count}"
        " nights. If nobody was up, look for a dripping tap or a wet patch near the tank.",
        "直近{day_count}日のうち{count}日、1時から5時の間にお湯が使われ続けています。"
        "心当たりがなければ、蛇口やタンクのまわりを確認してください。",
    ),
)
RISING_USE = AdviceText(
    RecommendationKind.SAVING,
    LocalizedText("You're using more than before", "お湯の使用量が増えています"),
    LocalizedText(
        "You used {latest_l} L a day this past week, up from {earlier_l} L. If nothing has "
        "changed at home, see whether showers have grown longer.",
        "この1週間は1日{latest_l} Lで、前の週の{earlier_l} Lより増えました。"
        "暮らしに変化がなければ、シャワーの時間を見直してみましょう。",
    ),
)
REPEATED_BATHS = AdviceText(
    RecommendationKind.SAVING,
    LocalizedText("Bathe one after another", "お風呂は続けて入りましょう"),
    LocalizedText(
        "The bath was filled more than once on {count} of your last {day_count} days. Keep "
        "the lid on and share one fill.",
        "直近{day_count}日のうち{count}日、湯はりを2回以上しています。ふたをして続けて"
        "入れば、1回で済みます。",
    ),
)
UNUSED_DAYS = AdviceText(
    RecommendationKind.SAVING,
    LocalizedText("Stop heating when you're away", "留守の日は沸き上げを止めましょう"),
    LocalizedText(
        "Almost no hot water was used on {count} of your last {day_count} days. Set an away"
        " stop before a trip, and the water is hot again when you return.",
        "直近{day_count}日のうち{count}日は、お湯をほとんど使っていません。"
        "お出かけ前に留守休止を設定すれば、帰る日に合わせて再開します。",
    ),
)
BATH_LEVEL = AdviceText(
    RecommendationKind.SAVING,
    LocalizedText("Fill the bath one level lower", "お風呂の湯量を1段下げましょう"),
    LocalizedText(
        "Your {count} baths in {day_count} days took about {bath_l} L each from the tank. "
        "One level lower is only a few centimetres.",
        "{day_count}日間で湯はりは{count}回、1回あたりタンクのお湯を約{bath_l} L使いま"
        "した。1段下げても、水位の差は数センチです。",
    ),
)
PEAK_HOURS = AdviceText(
    RecommendationKind.SAVING,
    LocalizedText("Trim your busiest hours", "よく使う時間帯を見直しましょう"),
    LocalizedText(
        "You use about {peak_l} L between {start_hour:02}:00 and {end_hour:02}:00. Turning "
        "off the shower while you lather can take a tenth off that.",
        "{start_hour}時から{end_hour}時の間に約{peak_l} L使っています。体を洗う間シャワ"
        "ーを止めると、1割ほど減らせます。",
    ),
)
