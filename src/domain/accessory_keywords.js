/**
 * Space-separated keywords for each accessory. An earlier accessory wins a tie.
 *
 * `english` and `japanese` match whole words, and `english` also matches with a
 * final "s". `substrings` match anywhere, so a keyword that occurs inside
 * unrelated words (パン in パンダ, 本 in 日本) belongs in `japanese` instead.
 */
export const ACCESSORY_KEYWORDS = {
  birthday: {
    english:
      'birthday bday party parties cake anniversary celebration celebrate',
    japanese: 'ケーキ',
    substrings: '誕生日 たんじょうび 誕生会 バースデー パーティ 記念日',
  },
  gift: {
    english: 'gift souvenir wishlist christmas xmas presents santa',
    japanese: 'ギフト サンタ',
    substrings:
      'プレゼント 贈り物 土産 おみやげ お祝い お歳暮 お中元 クリスマス 欲しいもの ほしいもの 母の日 父の日',
  },
  music: {
    english:
      'music song piano guitar violin drum concert choir karaoke playlist lyrics singing band',
    japanese: '歌 曲 うた ギター ライブ バンド',
    substrings:
      '音楽 おんがく ピアノ バイオリン コンサート カラオケ 合唱 歌詞 楽譜 演奏 吹奏楽 プレイリスト',
  },
  travel: {
    english:
      'travel trip flight hotel vacation holiday passport packing itinerary airport camping luggage',
    japanese: '旅 宿 ツアー キャンプ ホテル',
    substrings:
      '旅行 りょこう 旅館 出張 観光 帰省 温泉 空港 飛行機 新幹線 パスポート 持ち物 荷造り',
  },
  cooking: {
    english:
      'cook cooking recipe dinner lunch breakfast bake baking curry soup pasta meal',
    japanese: 'カレー スープ パスタ ランチ 鍋',
    substrings:
      '料理 りょうり レシピ 献立 こんだて 夕飯 夕食 朝食 昼食 ごはん ご飯 弁当 おかず カレーライス',
  },
  study: {
    english:
      'study studying homework exam school lecture essay vocabulary math university quiz',
    japanese: '塾 テスト ゼミ',
    substrings:
      '勉強 べんきょう 宿題 しゅくだい 試験 受験 授業 講義 学校 大学 英語 単語 数学 資格 レポート',
  },
  reading: {
    english: 'book reading library novel manga comic poem poetry diary journal',
    japanese: '本 詩 マンガ',
    substrings: '読書 どくしょ 図書館 小説 漫画 絵本 本屋 書店 日記 雑誌',
  },
  health: {
    english:
      'health doctor dentist hospital clinic medicine medication pharmacy pill vitamin checkup prescription vaccine',
    japanese: '薬 くすり',
    substrings:
      '健康 病院 びょういん 医者 歯科 通院 薬局 健診 検診 血圧 予防接種 処方 クリニック ドラッグストア サプリ',
  },
  sport: {
    english:
      'sport gym workout exercise running jogging yoga soccer football tennis baseball basketball swim swimming golf marathon',
    japanese: 'ジム ヨガ テニス',
    substrings:
      '運動 スポーツ 筋トレ サッカー 野球 水泳 ゴルフ ランニング ジョギング マラソン ストレッチ 試合',
  },
  money: {
    english:
      'money budget bank bill rent tax taxes salary saving payment invoice expense insurance loan',
    japanese: '税 ローン',
    substrings:
      'お金 家計 予算 貯金 銀行 税金 家賃 給料 支払 振込 振り込 請求 保険 確定申告 節約 年金',
  },
  work: {
    english:
      'work meeting project deadline office client agenda presentation interview job report',
    japanese: 'タスク バイト プレゼン シフト しごと',
    substrings:
      '仕事 おしごと 会議 打ち合わせ 打合せ 議事録 締切 締め切り 会社 面接 資料 ミーティング プロジェクト アルバイト',
  },
  pet: {
    english: 'pet dog cat puppy kitten vet hamster',
    japanese: '犬 猫 いぬ ねこ ペット',
    substrings:
      '愛犬 愛猫 子犬 子猫 動物 獣医 わんこ にゃんこ ドッグフード キャットフード ハムスター',
  },
  gardening: {
    english:
      'garden gardening plant planting flower seed watering tulip compost',
    japanese: '花 庭 畑 苗',
    substrings:
      '園芸 菜園 植物 水やり 種まき 花壇 花屋 花見 肥料 ガーデニング プランター',
  },
  cleaning: {
    english:
      'clean cleaning laundry chore tidy vacuum trash garbage declutter housework',
    japanese: 'ゴミ そうじ',
    substrings: '掃除 おそうじ 洗濯 片付 片づけ かたづけ 家事 断捨離',
  },
  photo: {
    english: 'photo photography camera picture album selfie',
    japanese: 'カメラ フォト',
    substrings: '写真 しゃしん 撮影 アルバム',
  },
  movie: {
    english: 'movie film cinema anime drama tv theater theatre watchlist',
    japanese: 'アニメ ドラマ えいが',
    substrings: '映画 テレビ 録画 観劇',
  },
  game: {
    english: 'game gaming chess puzzle quest',
    japanese: 'パズル',
    substrings: 'ゲーム 攻略 将棋 囲碁 麻雀',
  },
  art: {
    english: 'art draw drawing paint painting sketch museum craft watercolor',
    japanese: '絵 アート',
    substrings:
      '美術 絵画 絵の具 お絵かき おえかき 水彩 工作 手芸 イラスト スケッチ',
  },
  cafe: {
    english: 'cafe coffee tea latte espresso',
    japanese: 'ラテ',
    substrings: 'カフェ コーヒー 珈琲 紅茶 お茶 喫茶',
  },
  love: {
    english: 'love wedding valentine family romance',
    japanese: '恋 愛 デート',
    substrings: '結婚 恋人 家族 大好き だいすき バレンタイン 推し',
  },
  letter: {
    english: 'letter mail email postcard reply invitation stamp',
    japanese: 'メール はがき',
    substrings: '手紙 てがみ 年賀状 郵便 切手 返信 返事 連絡 招待状',
  },
  idea: {
    english: 'idea brainstorm inspiration invention thoughts',
    japanese: '案 ネタ',
    substrings: 'アイデア アイディア ひらめき 思いつき 企画 発想',
  },
  shopping: {
    english:
      'shop shopping buy grocery groceries supermarket market store milk egg bread rice vegetable',
    japanese: 'パン 卵 米 たまご',
    substrings: '買 かいもの スーパー コンビニ 牛乳 野菜 食材 食パン 日用品',
  },
};
