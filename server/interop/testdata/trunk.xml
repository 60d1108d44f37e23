<?xml version="1.0" encoding="UTF-8"?>
<scenario name="Trunk with digest authentication">
  <recv request="INVITE"/>
  <send>
    <![CDATA[
      SIP/2.0 401 Unauthorized
      [last_Via:]
      [last_From:]
      [last_To:];tag=challenge
      [last_Call-ID:]
      [last_CSeq:]
      WWW-Authenticate: Digest realm="trunk.test", nonce="[pid]", algorithm=MD5
      Content-Length: 0
    ]]>
  </send>
  <recv request="ACK"/>

  <recv request="INVITE">
    <action>
      <verifyauth assign_to="is_authenticated" username="tidewire" password="trunk-password"/>
      <ereg regexp="\+[0-9]+" search_in="hdr" header="To:" check_it="true" assign_to="to"/>
      <ereg regexp="\+[0-9]+" search_in="hdr" header="From:" check_it="true" assign_to="from"/>
      <ereg regexp="\+[0-9]+" search_in="hdr" header="P-Asserted-Identity:" check_it="true" assign_to="asserted"/>
    </action>
  </recv>
  <nop test="is_authenticated" next="answer"/>
  <send>
    <![CDATA[
      SIP/2.0 403 Forbidden
      [last_Via:]
      [last_From:]
      [last_To:];tag=rejection
      [last_Call-ID:]
      [last_CSeq:]
      Content-Length: 0
    ]]>
  </send>
  <recv request="ACK" next="end"/>

  <label id="answer"/>
  <nop>
    <action>
      <log message="authenticated to=[$to] from=[$from] asserted=[$asserted]"/>
    </action>
  </nop>
  <send>
    <![CDATA[
      SIP/2.0 180 Ringing
      [last_Via:]
      [last_From:]
      [last_To:];tag=callee
      [last_Call-ID:]
      [last_CSeq:]
      Contact: <sip:[local_ip]:[local_port]>
      Content-Length: 0
    ]]>
  </send>
  <pause milliseconds="200"/>
  <send retrans="500">
    <![CDATA[
      SIP/2.0 200 OK
      [last_Via:]
      [last_From:]
      [last_To:];tag=callee
      [last_Call-ID:]
      [last_CSeq:]
      Contact: <sip:[local_ip]:[local_port]>
      Content-Type: application/sdp
      Content-Length: [len]

      v=0
      o=trunk 1 1 IN IP4 [local_ip]
      s=-
      c=IN IP4 [media_ip]
      t=0 0
      m=audio [media_port] RTP/AVP 0
      a=rtpmap:0 PCMU/8000
    ]]>
  </send>
  <recv request="ACK"/>

  <recv request="BYE"/>
  <send>
    <![CDATA[
      SIP/2.0 200 OK
      [last_Via:]
      [last_From:]
      [last_To:]
      [last_Call-ID:]
      [last_CSeq:]
      Content-Length: 0
    ]]>
  </send>
  <label id="end"/>
  <nop/>
</scenario>
