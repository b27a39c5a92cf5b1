from collections import defaultdict


class RecordingMailer:
    def __init__(self):
        self.codes_by_email = defaultdict(list)
        self.error = None

    async def send_sign_in_code(self, email, code):
        if self.error:
            raise self.error
        self.codes_by_email[email].append(code)


class RecordingChatModel:
    def __init__(self):
        self.prompts = []
        self.error = None

    async def generate_reply(self, messages):
        self.prompts.append(messages)
        if self.error:
            raise self.error
        return "Yes, it fits."
