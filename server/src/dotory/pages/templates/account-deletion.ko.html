{% extends "layout.html" %}
{% from "deletion-form.html" import render_form %}
{% block title %}계정 삭제{% endblock %}
{% block summary %}도토리 계정을 삭제하면 도감이 모두 지워지고, 되돌릴 수 없어요.{% endblock %}
{% block content %}
<section>
  <h2>앱에서 삭제하기</h2>
  <p>어떤 방법으로 로그인했든 바로 삭제할 수 있어요.</p>
  <ol>
    <li><strong>설정</strong>을 열어요. 기록을 간직하고 싶다면 먼저 내보내 주세요.</li>
    <li><strong>회원 탈퇴</strong>를 눌러요.</li>
    <li><strong>DELETE</strong>를 입력하고 확인해요.</li>
  </ol>
</section>
<section>
  <h2>앱 없이 삭제하기: 아이디 로그인</h2>
  {{ render_form("아이디", "비밀번호", "확인을 위해 DELETE를 입력해 주세요", "계정 삭제하기", {
    "deleted": "계정과 모든 데이터를 삭제했어요.",
    "invalid_credentials": "아이디 또는 비밀번호가 맞지 않아요.",
    "validation_failed": "아이디를 확인해 주세요. 영문, 숫자, 밑줄(_)로 4~20자예요.",
    "rate_limited": "시도 횟수가 너무 많아요. 15분 뒤에 다시 해 주세요.",
    "failed": "삭제 여부를 확인하지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.",
  }) }}
</section>
<section>
  <h2>앱 없이 삭제하기: 카카오, Google, Apple 로그인</h2>
  <p>
    <a href="mailto:{{ operator_email }}?subject={{ "도토리 계정 삭제 요청" | urlencode }}">{{ operator_email }}</a>
    주소로 메일을 보내 주세요. 비밀번호를 잊었을 때도 이 방법을 쓸 수 있어요.
    도토리는 이름과 이메일 주소를 저장하지 않으므로, 본인만 알 수 있는 내용을 함께 적어 주세요.
  </p>
  <ul>
    <li>로그인 방법(카카오, Google, Apple) 또는 아이디</li>
    <li>대략적인 가입 시기</li>
    <li>기록 몇 개의 제목과 날짜, 또는 등록한 지역과 날짜</li>
  </ul>
  <p>비밀번호는 절대 보내지 마세요. 삭제를 마치면 답장으로 알려 드려요.</p>
</section>
<section>
  <h2>삭제되는 정보</h2>
  <p>
    계정, 기록, 방문한 지역, 달성한 업적, 설정이 모두 삭제되고 모든 기기에서 로그아웃돼요.
    백업에 남은 사본은 백업 보관 기간이 끝나면 함께 사라져요.
  </p>
  <dl>
    <dt>카카오</dt>
    <dd>카카오계정과 도토리의 연결을 끊어요.</dd>
    <dt>Apple</dt>
    <dd>Apple에 도토리의 접근 권한 해제를 요청해요. Apple 계정의 ‘Apple로 로그인’ 목록에 도토리가 남아 있다면 직접 지울 수 있어요.</dd>
    <dt>Google</dt>
    <dd>도토리는 Google 계정 접근 권한을 보관하지 않아요. Google 계정의 서드 파티 연결 목록에서 도토리를 지울 수 있어요.</dd>
  </dl>
  <p>카카오와 Apple의 연결 해제에 필요한 식별값은 해제될 때까지, 최대 30일 동안만 보관해요.</p>
</section>
{% endblock %}
