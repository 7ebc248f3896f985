"""The link page's text, for each language of settings.LANGUAGES."""

STRINGS = {
    "en": {
        "app_name": "Memoniwa",
        "garden_title": "You're invited to a garden",
        "garden_description": "Open it in Memoniwa and answer with one of your creatures.",
        "card_title": "Someone sent you a note",
        "card_description": "Open it in Memoniwa to read it and meet its creature.",
        "open": "Open in Memoniwa",
        "copy": "Copy link",
        "copied": "Link copied",
        "copy_failed": "Couldn't copy the link. You can select it here:",
        "incomplete": "This link is incomplete. Ask the sender to share it again.",
        "no_script": "Copy this page's address and paste it into Memoniwa.",
        "install": "New to Memoniwa? Get the app, then open this link again.",
        "privacy": "End-to-end encrypted. No account needed.",
    },
    "ja": {
        "app_name": "メモにわ",
        "garden_title": "にわへの招待が届きました",
        "garden_description": "メモにわで開いて、あなたのいきものと一緒に答えましょう。",
        "card_title": "メモが届きました",
        "card_description": "メモにわで開くと、メモとそのいきものに会えます。",
        "open": "メモにわで開く",
        "copy": "リンクをコピー",
        "copied": "コピーしました",
        "copy_failed": "コピーできませんでした。こちらを選択してコピーしてください。",
        "incomplete": "リンクが途中で切れています。もう一度送ってもらってください。",
        "no_script": "このページのアドレスをコピーして、メモにわに貼り付けてください。",
        "install": "はじめての方は、アプリを入れてからもう一度このリンクを開いてください。",
        "privacy": "内容は端末で暗号化されています。アカウントは不要です。",
    },
}
