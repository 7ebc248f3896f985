// A Japanese keyboard composes kana first, so 牛乳 must be found by ぎゅう.
// These are model-labelled readings of common groceries and household goods, as
// `word:reading`. A compound is listed only if its parts do not give its reading.
const READING_TABLE = `
  牛乳:ぎゅうにゅう 豆乳:とうにゅう 卵:たまご 玉子:たまご 豆腐:とうふ
  納豆:なっとう 木綿:もめん 絹:きぬ 厚:あつ 揚:あ 食:しょく 米:こめ 玄米:げんまい
  無洗米:むせんまい 飯:はん 餅:もち 麺:めん 素麺:そうめん 蕎麦:そば 中華:ちゅうか
  春雨:はるさめ 餃子:ぎょうざ 弁当:べんとう 惣菜:そうざい 冷凍:れいとう
  食品:しょくひん 缶:かん 缶詰:かんづめ 漬物:つけもの 梅:うめ 梅干:うめぼ
  肉:にく 牛:ぎゅう 豚:ぶた 鶏:とり 鳥:とり 挽肉:ひきにく 挽:ひ 合:あ 合挽:あいび
  手羽:てば 胸:むね 切:き 焼:や 生:なま 魚:さかな 鮭:さけ 鯖:さば 鯵:あじ 鱈:たら
  鰤:ぶり 鮪:まぐろ 鰹:かつお 節:ぶし 海老:えび 刺身:さしみ 寿司:すし
  明太子:めんたいこ 海苔:のり 昆布:こんぶ 竹輪:ちくわ
  野菜:やさい 玉:たま 長:なが 葱:ねぎ 人参:にんじん 大根:だいこん 白菜:はくさい
  小松菜:こまつな 水菜:みずな 草:そう 春菊:しゅんぎく 大葉:おおば 豆苗:とうみょう
  茄子:なす 胡瓜:きゅうり 南瓜:かぼちゃ 蓮根:れんこん 牛蒡:ごぼう 生姜:しょうが
  芋:いも 里:さと 椎茸:しいたけ 舞茸:まいたけ 豆:まめ 枝:えだ 大豆:だいず
  果物:くだもの 林檎:りんご 蜜柑:みかん 苺:いちご 桃:もも 梨:なし 柿:かき
  葡萄:ぶどう 栗:くり
  塩:しお 砂糖:さとう 醤油:しょうゆ 味噌:みそ 酢:す 油:あぶら 胡麻:ごま
  胡椒:こしょう 出汁:だし 味醂:みりん 料理酒:りょうりしゅ 唐辛子:とうがらし
  七味:しちみ 蜂蜜:はちみつ 粉:こな 小麦粉:こむぎこ 薄力粉:はくりきこ
  強力粉:きょうりきこ 片栗粉:かたくりこ 白:しろ 赤:あか 黒:くろ
  水:みず 氷:こおり 炭酸:たんさん 炭酸水:たんさんすい 茶:ちゃ 麦:むぎ
  緑茶:りょくちゃ 紅茶:こうちゃ 酒:さけ 日本酒:にほんしゅ 焼酎:しょうちゅう
  菓子:かし 煎餅:せんべい
  洗剤:せんざい 洗濯:せんたく 食器:しょっき 台所:だいどころ 風呂:ふろ 用:よう
  柔軟剤:じゅうなんざい 漂白剤:ひょうはくざい 入浴剤:にゅうよくざい
  消臭剤:しょうしゅうざい 石鹸:せっけん 洗顔:せんがん 化粧水:けしょうすい
  乳液:にゅうえき 歯:は 磨:みが 綿棒:めんぼう 袋:ふくろ 紙:かみ 電池:でんち
  乾電池:かんでんち 電球:でんきゅう 薬:くすり 目薬:めぐすり 風邪薬:かぜぐすり
  絆創膏:ばんそうこう 切手:きって 封筒:ふうとう 靴下:くつした 花:はな
`;

const READINGS_BY_WORD = new Map(
  READING_TABLE.trim()
    .split(/\s+/)
    .map(entry => entry.split(':')),
);

// Longest first, so that 牛乳 is not read as 牛 and 乳.
const WORD_PATTERN = new RegExp(
  Array.from(READINGS_BY_WORD.keys())
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

/** Returns `text` with each known word in hiragana. Other kanji stay. */
export function getItemReading(text) {
  return text.replace(WORD_PATTERN, word => READINGS_BY_WORD.get(word));
}
